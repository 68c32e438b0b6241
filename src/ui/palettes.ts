import type { PhaseKind } from '../domain/timeline';

export interface Palette {
  /** The status bar style that is legible on `ground`. */
  statusBar: 'light' | 'dark';
  ground: string;
  surface: string;
  /** The fill of secondary buttons, tracks and notices. */
  tint: string;
  line: string;
  /** The edge of a control, which must stand out 3:1. */
  outline: string;
  ink: string;
  muted: string;
  onInk: string;
  brass: string;
  danger: string;
  /** Marks and icons on a surface. */
  phase: Record<PhaseKind, string>;
  /** Full-screen backgrounds of a running session, for light text. */
  stage: Record<PhaseKind | 'paused', string>;
  /** For phase names beyond the first of each kind. */
  chart: readonly string[];
}

export const RECORDING_LIGHT = '#FF5147';
export const SCRIM = 'rgba(12, 10, 8, 0.66)';

export const LIGHT: Palette = {
  statusBar: 'dark',
  ground: '#F5EFE3',
  surface: '#FFFCF6',
  tint: '#EBE2D0',
  line: '#E2D8C4',
  outline: '#8D816C',
  ink: '#261E14',
  muted: '#655947',
  onInk: '#FFFCF6',
  brass: '#85560F',
  danger: '#A82A1C',
  phase: { warmup: '#B86E12', listen: '#2C659C', practice: '#267556', recap: '#A5364E' },
  stage: {
    warmup: '#8F5008',
    listen: '#1F5183',
    practice: '#1A6045',
    recap: '#86283D',
    paused: '#4A4237',
  },
  chart: [
    '#6F52A3',
    '#1C8794',
    '#C4552D',
    '#4F5D75',
    '#7C8A1E',
    '#B8528F',
    '#5C3D26',
    '#5A86D1',
    '#8C8072',
  ],
};

export const DARK: Palette = {
  statusBar: 'light',
  ground: '#110F0C',
  surface: '#1D1A15',
  tint: '#302A22',
  line: '#332D24',
  outline: '#7F7462',
  ink: '#F4ECDC',
  muted: '#B5A993',
  onInk: '#1A1510',
  brass: '#DDAE5C',
  danger: '#F59585',
  phase: { warmup: '#E3A548', listen: '#7CB0E4', practice: '#68C49B', recap: '#EA8499' },
  stage: {
    warmup: '#573106',
    listen: '#13314F',
    practice: '#103B2B',
    recap: '#521825',
    paused: '#2B261F',
  },
  chart: [
    '#B39AE6',
    '#56C2CF',
    '#EE8758',
    '#9AA8C0',
    '#BAC75A',
    '#E397CD',
    '#B58A68',
    '#6C8CF0',
    '#D6CCBC',
  ],
};

/** Light on a deep colour, for the screens of a running session. */
export function onStage(base: Palette, ground: string): Palette {
  return {
    ...base,
    ground,
    surface: 'rgba(0, 0, 0, 0.24)',
    tint: 'rgba(0, 0, 0, 0.28)',
    line: 'transparent',
    outline: 'rgba(255, 252, 246, 0.62)',
    ink: '#FFFCF6',
    muted: '#F0E7D8',
    onInk: ground,
    brass: '#FFE2A8',
    danger: '#FFDAD3',
    phase: DARK.phase,
  };
}
