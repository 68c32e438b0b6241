import type { Access, Facing } from '../device/capture';
import type { Device } from '../device/device';
import type { Presence } from '../device/lifecycle';
import type { Meter } from '../domain/clickTrack';
import { closeTake, currentSec, type Progress, roundsAreOver } from '../domain/progress';
import type { Medium } from '../domain/recording';
import type { Reflection, Session } from '../domain/sessionLog';
import { buildTimeline, type Timeline } from '../domain/timeline';
import type { Launch } from '../store/launch';
import type { Store } from '../store/store';
import type { CueScript } from './cue';
import { createStudio, type Studio } from './studio';

export interface SessionInput extends Launch {
  device: Device;
  store: Store;
  cues: CueScript;
}

/** A click that is sounding, for the screen to follow. */
interface Metronome {
  meter: Meter;
  positionSec: () => number;
}

export interface SessionContext extends SessionInput {
  timeline: Timeline;
  studio: Studio;
  presence: Presence;
  /** The last phase to have had its cue. */
  cuedIndex: number;
  lastSkipMs: number;
  metronome: Metronome | null;
  /** The phase's track or click could not be loaded. */
  soundMissing: boolean;
  /** Where the learner was on last leaving the app. */
  leftAt: Progress | null;

  /** Whether the next take begins without a tap. */
  autoStart: boolean;
  /** Null until the learner has been asked. */
  access: Access | null;
  audioOnly: boolean;
  facing: Facing;
  medium: Medium;
  storageLow: boolean;
  getReadyUntilMs: number;
  lastTakeSec: number;

  /** Null until the session is over. */
  outcome: Session['status'] | null;
  endedAtMs: number | null;
  reflection: Reflection;
  logFailed: boolean;
}

export type SessionEvent =
  // The learner's controls
  | { type: 'PAUSE' | 'RESUME' | 'SKIP' | 'END' }
  | { type: 'STRIKE_ABSENCE' | 'ACCEPT_ABSENCE' }
  | { type: 'START' | 'WAIT' | 'STOP' | 'AUDIO_ONLY' | 'FLIP_CAMERA' | 'REOPEN_CAMERA' }
  | { type: 'KEEP' | 'RERECORD' | 'DISCARD' }
  | { type: 'REFLECT'; reflection: Partial<Reflection> }
  | { type: 'SAVE' }
  // The world
  | { type: 'WAKE' | 'INTERRUPTED' | 'SOUND_MISSING' | 'CUE_DONE' }
  | { type: 'TAKE_BEGAN' | 'TAKE_ENDED' | 'TAKE_NOT_DELETED' }
  | { type: 'PRESENCE'; presence: Presence }
  | { type: 'METRONOME'; metronome: Metronome }
  | { type: 'LOG_WRITTEN'; failed: boolean };

/** Something that went wrong, to be told in passing. */
export interface SessionMishap {
  type: 'takeNotSaved' | 'takeNotDeleted';
}

export function initialContext(input: SessionInput): SessionContext {
  const timeline = buildTimeline(input.run.config, input.run.tracks);
  const progress = { ...input.progress, atMs: null };
  const isAtRecap = roundsAreOver(progress, timeline);
  const wasKilledInTake = isAtRecap && currentSec(progress) > 0;
  return {
    ...input,
    progress: wasKilledInTake ? closeTake(progress) : progress,
    timeline,
    studio: createStudio(input.device, input.run.config),
    presence: input.device.lifecycle.presence(),
    cuedIndex: -1,
    lastSkipMs: -Infinity,
    metronome: null,
    soundMissing: false,
    leftAt: null,
    autoStart: input.recapAutoStart && !isAtRecap,
    access: null,
    audioOnly: false,
    facing: 'front',
    medium: 'video',
    storageLow: false,
    getReadyUntilMs: 0,
    lastTakeSec: 0,
    outcome: null,
    endedAtMs: null,
    reflection: { rating: null, note: null },
    logFailed: false,
  };
}
