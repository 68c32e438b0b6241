import { type AudioRef, trackOf } from './audioRef';
import type { Config, PieceSetup } from './config';
import { sumOf } from './minutes';
import { currentSec, type Progress } from './progress';
import type { PhaseLog, Session, SessionLog } from './sessionLog';
import { buildTimeline, type Phase } from './timeline';

/** Everything that Start freezes, so that later edits never reach a session. */
interface Run extends Pick<Session, 'id' | 'startedAt' | 'localDate' | 'localTime' | 'planName'> {
  config: Config;
  tracks: readonly AudioRef[];
}

/** Enough to carry on with a session after the app was killed. */
export interface Checkpoint {
  run: Run;
  progress: Progress;
  /** The progress at the start of a long absence that the learner can still exclude. */
  absentFrom: Progress | null;
}

export type Outcome = Pick<Session, 'endedAt' | 'status' | 'rating' | 'note'>;

function rowOf(phase: Phase, actualSec: number, skipped: boolean): PhaseLog {
  return {
    kind: phase.kind,
    pieceSlot: phase.piece?.slot ?? null,
    phaseName: phase.name,
    round: phase.piece?.round ?? null,
    plannedSec: phase.plannedSec,
    actualSec,
    skipped,
    bpm: phase.click?.bpm ?? null,
  };
}

/** A row for each phase reached. The recap has one only once something was recorded. */
function buildPhaseLogs({ run, progress }: Checkpoint): PhaseLog[] {
  const current = { actualSec: progress.takesSec + currentSec(progress), skipped: false };
  return buildTimeline(run.config, run.tracks)
    .slice(0, progress.done.length + 1)
    .map((phase, index) => {
      const { actualSec, skipped } = progress.done[index] ?? current;
      return rowOf(phase, actualSec, skipped);
    })
    .filter((row) => row.kind !== 'recap' || row.actualSec > 0);
}

export function toSessionLog(checkpoint: Checkpoint, outcome: Outcome): SessionLog {
  const { config, tracks, ...start } = checkpoint.run;
  const labelOf = (piece: PieceSetup | undefined): string | null =>
    piece ? (trackOf(piece, tracks)?.fileName ?? piece.phaseName) : null;
  const phases = buildPhaseLogs(checkpoint);
  return {
    ...start,
    ...outcome,
    totalSec: sumOf(phases, (phase) => phase.actualSec),
    piece1Label: labelOf(config.pieces[0]),
    piece2Label: labelOf(config.pieces[1]),
    phases,
  };
}
