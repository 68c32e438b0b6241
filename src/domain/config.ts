import * as z from 'zod';

import { LIMITS, NAME_LENGTH, NOTE_LENGTH, type Range } from './limits';
import { lengthOf } from './names';

export function wholeNumberIn({ min, max }: Range): z.ZodInt {
  return z.int().min(min).max(max);
}

function numberIn({ min, max }: Range): z.ZodNumber {
  return z.number().min(min).max(max);
}

export function textUpTo(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => lengthOf(text) <= maxLength);
}

export const nameSchema = textUpTo(NAME_LENGTH).min(1);
export const slotSchema = z.literal([1, 2]);

const pieceSchema = z.object({
  slot: slotSchema,
  phaseName: nameSchema,
  audioId: z.string().nullable(),
  /** The hint by which another device looks for the audio. It outlives `audioId`. */
  audioFileName: z.string().nullable(),
  /** Null means the whole track, or the whole passage. */
  listenSec: wholeNumberIn(LIMITS.listenSec).nullable(),
  practiceSec: wholeNumberIn(LIMITS.practiceSec),
  rounds: wholeNumberIn(LIMITS.rounds),
  passageStartSec: numberIn(LIMITS.passageStartSec).nullable(),
  passageEndSec: numberIn(LIMITS.passageEndSec).nullable(),
  speedPercent: wholeNumberIn(LIMITS.speedPercent),
  speedStepPercent: wholeNumberIn(LIMITS.speedStepPercent),
  practiceBpm: wholeNumberIn(LIMITS.bpm).nullable(),
  bpmStep: wholeNumberIn(LIMITS.bpmStep),
  beatsPerBar: wholeNumberIn(LIMITS.beatsPerBar),
  note: textUpTo(NOTE_LENGTH),
});

export const configSchema = z.object({
  warmupName: nameSchema,
  warmupSec: wholeNumberIn(LIMITS.warmupSec),
  warmupBpm: wholeNumberIn(LIMITS.bpm).nullable(),
  pieces: z
    .array(pieceSchema)
    .min(1)
    .refine((pieces) => pieces.every((piece, index) => piece.slot === index + 1)),
  recapOn: z.boolean(),
  recapName: nameSchema,
  bpm: wholeNumberIn(LIMITS.bpm),
  beatsPerBar: wholeNumberIn(LIMITS.beatsPerBar),
  countInBeats: wholeNumberIn(LIMITS.countInBeats),
  recapMaxSec: wholeNumberIn(LIMITS.recapMaxSec),
  voiceOn: z.boolean(),
});

export type Slot = z.infer<typeof slotSchema>;
export type PieceSetup = z.infer<typeof pieceSchema>;
export type Config = z.infer<typeof configSchema>;

/** A piece's optional fields, at the values that mean "not set". */
export const UNSET_PIECE_OPTIONS = {
  passageStartSec: null,
  passageEndSec: null,
  speedPercent: 100,
  speedStepPercent: 0,
  practiceBpm: null,
  bpmStep: 0,
  beatsPerBar: 4,
  note: '',
} as const satisfies Partial<PieceSetup>;

export interface DefaultNames {
  warmup: string;
  piece: string;
  recap: string;
}

export function defaultPiece(slot: Slot, phaseName: string): PieceSetup {
  return {
    slot,
    phaseName,
    audioId: null,
    audioFileName: null,
    listenSec: 60,
    practiceSec: 360,
    rounds: 3,
    ...UNSET_PIECE_OPTIONS,
  };
}

export function defaultConfig(names: DefaultNames): Config {
  return {
    warmupName: names.warmup,
    warmupSec: 300,
    warmupBpm: null,
    pieces: [defaultPiece(1, names.piece)],
    recapOn: true,
    recapName: names.recap,
    bpm: 80,
    beatsPerBar: 4,
    countInBeats: 4,
    recapMaxSec: 240,
    voiceOn: true,
  };
}
