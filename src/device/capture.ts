import type { ComponentType } from 'react';

import type { Medium } from '../domain/recording';
import type { TempFile } from './files';

export type Facing = 'front' | 'back';

/** What the learner has allowed. */
export interface Access {
  camera: boolean;
  microphone: boolean;
}

export interface TakeOptions {
  maxSec: number;
  /** Recording has really begun, which can be a second after it was asked for. */
  onStart: () => void;
}

export interface Take {
  /** May be called at any moment, and more than once. */
  stop: () => void;
  /** Settles when the take ends for any reason. Null if nothing usable was written. */
  file: Promise<TempFile | null>;
}

/** An open camera or microphone, good for one take. */
export interface Recorder {
  medium: Medium;
  record: (options: TakeOptions) => Take;
  /** Settles once the hardware is free. Any take must have ended first. */
  close: () => Promise<void>;
}

export interface Capture {
  readAccess: () => Promise<Access>;
  requestAccess: () => Promise<Access>;
  openSettings: () => Promise<void>;
  /** Null if there is no working camera, or once aborted. `Viewfinder` must be on screen. */
  openCamera: (facing: Facing, signal: AbortSignal) => Promise<Recorder | null>;
  openMicrophone: () => Promise<Recorder | null>;
  /** Fills its parent with the picture while the camera is open. */
  Viewfinder: ComponentType;
}
