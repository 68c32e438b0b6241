import * as z from 'zod';

import { nameSchema, slotSchema, textUpTo, wholeNumberIn } from './config';
import { LIMITS, NOTE_LENGTH } from './limits';
import { sumOf } from './minutes';
import { PHASE_KINDS } from './timeline';

const seconds = z.int().nonnegative();

const phaseLogSchema = z.object({
  kind: z.enum(PHASE_KINDS),
  pieceSlot: slotSchema.nullable(),
  phaseName: nameSchema,
  round: wholeNumberIn(LIMITS.rounds).nullable(),
  plannedSec: seconds,
  actualSec: seconds,
  skipped: z.boolean(),
  /** The tempo of the click in a warm-up or practice phase that had one. */
  bpm: wholeNumberIn(LIMITS.bpm).nullable(),
});

export const sessionLogSchema = z
  .object({
    id: z.string().min(1),
    startedAt: z.iso.datetime(),
    endedAt: z.iso.datetime(),
    /** The learner's own calendar and clock at Start, so that travel moves no history. */
    localDate: z.iso.date(),
    localTime: z.iso.time({ precision: z.TimePrecision.Minute }),
    totalSec: seconds,
    status: z.enum(['completed', 'ended_early']),
    piece1Label: z.string().nullable(),
    piece2Label: z.string().nullable(),
    planName: nameSchema.nullable(),
    rating: wholeNumberIn(LIMITS.rating).nullable(),
    /** The learner's note for next time. */
    note: textUpTo(NOTE_LENGTH).nullable(),
    phases: z.array(phaseLogSchema),
  })
  .refine((log) => log.totalSec === sumOf(log.phases, (phase) => phase.actualSec));

export type PhaseLog = z.infer<typeof phaseLogSchema>;
export type SessionLog = z.infer<typeof sessionLogSchema>;
export type Session = Omit<SessionLog, 'phases'>;
export type Reflection = Pick<Session, 'rating' | 'note'>;

export function pieceLabels(session: Pick<Session, 'piece1Label' | 'piece2Label'>): string[] {
  return [session.piece1Label, session.piece2Label].filter((label) => label !== null);
}
