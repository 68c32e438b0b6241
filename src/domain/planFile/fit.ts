import { type PieceSetup, type Slot, UNSET_PIECE_OPTIONS as UNSET } from '../config';
import { clamp, LIMITS, NAME_LENGTH, NOTE_LENGTH, type Range } from '../limits';
import { shorten } from '../names';
import { roundMark, SHORTEST_PASSAGE_SEC } from '../passage';
import type { PlanContent } from '../plan';
import type { FieldPlace, FilePiece, FilePlan, PlanField } from './schema';

/** A value that the import had to change. */
export interface Adjustment extends FieldPlace {
  to: number | string;
}

export interface FittedPlan {
  plan: PlanContent;
  adjustments: Adjustment[];
}

type Optional = number | null | undefined;

/** Each method returns its value within the field's limits, and notes any change. */
interface Fitter {
  whole(field: PlanField & keyof typeof LIMITS, value: number): number;
  tempo(field: PlanField, value: Optional): number | null;
  mark(field: PlanField, value: Optional, range: Range): number | null;
  text(field: PlanField, value: string, maxLength?: number): string;
}

function fitterFor(piece: Slot | null, adjustments: Adjustment[]): Fitter {
  function noted<Value extends number | string>(field: PlanField, from: Value, to: Value): Value {
    if (from !== to) adjustments.push({ field, piece, to });
    return to;
  }
  return {
    whole: (field, value) => noted(field, value, clamp(Math.round(value), LIMITS[field])),
    tempo: (field, value) =>
      value == null ? null : noted(field, value, clamp(Math.round(value), LIMITS.bpm)),
    mark: (field, value, range) =>
      value == null ? null : noted(field, value, roundMark(clamp(value, range))),
    text: (field, value, maxLength = NAME_LENGTH) => noted(field, value, shorten(value, maxLength)),
  };
}

function fitPiece(piece: FilePiece, slot: Slot, adjustments: Adjustment[]): PieceSetup {
  const fit = fitterFor(slot, adjustments);
  const startSec = fit.mark('passageStartSec', piece.passageStartSec, LIMITS.passageStartSec);
  const endRange = { ...LIMITS.passageEndSec, min: (startSec ?? 0) + SHORTEST_PASSAGE_SEC };
  return {
    slot,
    phaseName: fit.text('phaseName', piece.phaseName),
    audioId: null,
    audioFileName: piece.audioFileName || null,
    listenSec: piece.listenSec === null ? null : fit.whole('listenSec', piece.listenSec),
    practiceSec: fit.whole('practiceSec', piece.practiceSec),
    rounds: fit.whole('rounds', piece.rounds),
    passageStartSec: startSec,
    passageEndSec: fit.mark('passageEndSec', piece.passageEndSec, endRange),
    speedPercent: fit.whole('speedPercent', piece.speedPercent ?? UNSET.speedPercent),
    speedStepPercent: fit.whole(
      'speedStepPercent',
      piece.speedStepPercent ?? UNSET.speedStepPercent,
    ),
    practiceBpm: fit.tempo('practiceBpm', piece.practiceBpm),
    bpmStep: fit.whole('bpmStep', piece.bpmStep ?? UNSET.bpmStep),
    beatsPerBar: fit.whole('beatsPerBar', piece.beatsPerBar ?? UNSET.beatsPerBar),
    note: fit.text('note', piece.note ?? UNSET.note, NOTE_LENGTH),
  };
}

/** Brings every value of a file within the app's limits, and lists those that it changed. */
export function fitPlan({ name, config }: FilePlan, defaultRecapName: string): FittedPlan {
  const adjustments: Adjustment[] = [];
  const fit = fitterFor(null, adjustments);
  const plan: PlanContent = {
    name: fit.text('name', name),
    config: {
      warmupName: fit.text('warmupName', config.warmupName),
      warmupSec: fit.whole('warmupSec', config.warmupSec),
      warmupBpm: fit.tempo('warmupBpm', config.warmupBpm),
      // Slots only give the order, so a piece copied or deleted in an editor needs no renumbering.
      pieces: [...config.pieces]
        .sort((a, b) => a.slot - b.slot)
        .map((piece, index) => fitPiece(piece, index === 0 ? 1 : 2, adjustments)),
      recapOn: config.recapOn,
      recapName: fit.text('recapName', config.recapName || defaultRecapName),
      bpm: fit.whole('bpm', config.bpm),
      beatsPerBar: fit.whole('beatsPerBar', config.beatsPerBar),
      countInBeats: fit.whole('countInBeats', config.countInBeats),
      recapMaxSec: fit.whole('recapMaxSec', config.recapMaxSec),
      voiceOn: config.voiceOn,
    },
  };
  return { plan, adjustments };
}
