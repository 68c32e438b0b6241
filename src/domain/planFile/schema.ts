import * as z from 'zod';

import { slotSchema } from '../config';

export const PLAN_FORMAT = 'plan';
export const PLAN_VERSION = 1;

const quotedNumber = z
  .string()
  .normalize('NFKC')
  .trim()
  .regex(/^[+-]?\d+(\.\d+)?$/)
  .transform(Number);
const number = z.union([z.number(), quotedNumber]);
const flag = z.union([z.boolean(), z.stringbool()]);

/** Control characters cannot be typed into a name, and the database would cut it at a NUL. */
const line = z
  .string()
  .overwrite((text) => text.replace(/\p{Cc}+/gu, ' '))
  .trim();
const name = line.min(1);

export const envelopeSchema = z.object({ format: z.literal(PLAN_FORMAT), version: number });

const pieceSchema = z.object({
  slot: number.pipe(slotSchema),
  phaseName: name,
  audioFileName: line.nullish(),
  listenSec: number.nullable(),
  practiceSec: number,
  rounds: number,
  passageStartSec: number.nullish(),
  passageEndSec: number.nullish(),
  speedPercent: number.nullish(),
  speedStepPercent: number.nullish(),
  practiceBpm: number.nullish(),
  bpmStep: number.nullish(),
  beatsPerBar: number.nullish(),
  note: z.string().trim().nullish(),
});

/** The shape of a plan file. Ranges are left to `fitPlan`, which clamps instead of refusing. */
export const planFileSchema = z.object({
  name,
  config: z.object({
    warmupName: name,
    warmupSec: number,
    warmupBpm: number.nullish(),
    // Counted before it is read, so that a huge list is refused at once.
    pieces: z.array(z.unknown()).min(1).max(2).pipe(z.array(pieceSchema)),
    recapOn: flag,
    recapName: line.nullish(),
    bpm: number,
    beatsPerBar: number,
    countInBeats: number,
    recapMaxSec: number,
    voiceOn: flag,
  }),
});

export type FilePlan = z.infer<typeof planFileSchema>;
export type FilePiece = z.infer<typeof pieceSchema>;

export type PlanField = keyof FilePlan | keyof FilePlan['config'] | keyof FilePiece;

/** A field of the file, and the piece (1 or 2) that it belongs to, if any. */
export interface FieldPlace {
  field: PlanField;
  piece: number | null;
}
