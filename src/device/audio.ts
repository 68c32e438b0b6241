/** `recap` lets the metronome sound while the camera or the microphone records. */
export type AudioMode = 'practice' | 'recap';

export interface PlayerOptions {
  loop?: boolean;
  /** The file played to its end. */
  onFinished?: () => void;
  /** Playback stopped although nobody asked: a call, or headphones pulled out. */
  onInterrupted?: () => void;
}

/** One loaded file. After `release`, every method does nothing. */
export interface Player {
  durationSec: number;
  positionSec: () => number;
  play: () => void;
  pause: () => void;
  seek: (sec: number) => Promise<void>;
  /** 1 is the recorded speed. The pitch stays. */
  setRate: (rate: number) => void;
  /** From 0 to 1. */
  setVolume: (volume: number) => void;
  release: () => void;
}

export interface Audio {
  setMode: (mode: AudioMode) => Promise<void>;
  /** Null if the file cannot be played. */
  load: (uri: string, options?: PlayerOptions) => Promise<Player | null>;
}
