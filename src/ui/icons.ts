import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileMusic from 'lucide-react-native/icons/file-music';
import Film from 'lucide-react-native/icons/film';
import Flame from 'lucide-react-native/icons/flame';
import Gauge from 'lucide-react-native/icons/gauge';
import Headphones from 'lucide-react-native/icons/headphones';
import Info from 'lucide-react-native/icons/info';
import Metronome from 'lucide-react-native/icons/metronome';
import Mic from 'lucide-react-native/icons/mic';
import Minus from 'lucide-react-native/icons/minus';
import Music from 'lucide-react-native/icons/music';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Pointer from 'lucide-react-native/icons/pointer';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Square from 'lucide-react-native/icons/square';
import Star from 'lucide-react-native/icons/star';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import X from 'lucide-react-native/icons/x';

/** By meaning. Each is imported alone, because Metro would bundle the whole set. */
export const ICONS = {
  again: RotateCcw,
  back: ArrowLeft,
  check: Check,
  close: X,
  delete: Trash,
  duplicate: Copy,
  flip: SwitchCamera,
  fold: ChevronUp,
  info: Info,
  listen: Headphones,
  metronome: Metronome,
  microphone: Mic,
  minus: Minus,
  more: Ellipsis,
  next: ChevronRight,
  noCamera: VideoOff,
  note: NotebookPen,
  pause: Pause,
  plans: ClipboardList,
  play: Play,
  plus: Plus,
  practice: Music,
  previous: ChevronLeft,
  recap: Video,
  receive: Download,
  recordings: Film,
  rename: Pencil,
  reports: ChartColumn,
  settings: Settings,
  setup: SlidersHorizontal,
  share: Share,
  skip: SkipForward,
  speed: Gauge,
  star: Star,
  stop: Square,
  tap: Pointer,
  track: FileMusic,
  unfold: ChevronDown,
  voice: Volume2,
  warmup: Flame,
  warning: TriangleAlert,
};

export type IconName = keyof typeof ICONS;
