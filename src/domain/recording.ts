import type { PieceSetup } from './config';
import { MEGABYTE } from './limits';
import type { PassageMarks } from './passage';

export type Medium = 'video' | 'audio';

/** What the learner was listening to, kept with a take so that the two can be compared. */
export type RecordedPiece = PassageMarks & Pick<PieceSetup, 'phaseName' | 'audioId'>;

export interface Recording {
  id: string;
  sessionId: string;
  /** Relative to the app's folder, which moves when iOS updates the app. */
  localPath: string;
  medium: Medium;
  durationSec: number;
  sizeBytes: number;
  bpm: number;
  pieces: RecordedPiece[];
  createdAt: string;
}

const MEGABYTES_A_MINUTE: Record<Medium, number> = { video: 16, audio: 1 };
const LOW_MEGABYTES = 200;
const SPARE_MEGABYTES = 100;

export function storageIsLow(freeBytes: number | null, medium: Medium, maxSec: number): boolean {
  const takeMegabytes = (MEGABYTES_A_MINUTE[medium] * maxSec) / 60;
  const wantedMegabytes = Math.max(LOW_MEGABYTES, takeMegabytes + SPARE_MEGABYTES);
  return freeBytes !== null && freeBytes < wantedMegabytes * MEGABYTE;
}
