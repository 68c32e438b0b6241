import * as z from 'zod';

import type { LocalDate } from './calendar';
import { configSchema } from './config';
import { MEGABYTE } from './limits';
import { planSchema } from './plan';
import { type SessionLog, sessionLogSchema } from './sessionLog';
import { settingsSchema } from './settings';
import { decodeText, parseJson } from './textFile';

// A backup is JSON Lines: a head, one session a line, and a tail. Years of history can thus be written
// and read a slice at a time, with the screen alive in between.

export const BACKUP_MAX_BYTES = 100 * MEGABYTE;

const ENVELOPE = { format: 'practice-backup', version: 1 } as const;

const envelopeSchema = z.object({ format: z.literal(ENVELOPE.format), version: z.int().min(1) });

const headSchema = z.object({
  /** Null while the learner still has the default setup. */
  setup: z.object({ config: configSchema, planId: z.string().nullable() }).nullable(),
  settings: settingsSchema,
  plans: z.array(planSchema),
});

/** Shows up a file that was cut short between two lines, or has lost one. */
const tailSchema = z.object({ sessionCount: z.int() });

export type BackupHead = z.infer<typeof headSchema>;

export interface Backup {
  head: BackupHead;
  /** Still to be checked, by `readSessionLines`. */
  sessionLines: string[];
}

export interface BackupRefusal {
  refused: 'notText' | 'notABackup' | 'newer' | 'damaged';
}

export function writeBackupHead(head: BackupHead): string {
  return `${JSON.stringify({ ...ENVELOPE, ...head })}\n`;
}

export function writeSessionLines(sessions: readonly SessionLog[]): string {
  return sessions.map((session) => `${JSON.stringify(session)}\n`).join('');
}

export function writeBackupTail(sessionCount: number): string {
  return `${JSON.stringify({ sessionCount })}\n`;
}

export function backupFileName(today: LocalDate): string {
  return `practice-backup_${today}.jsonl`;
}

export function hasBackupMarker(text: string): boolean {
  return text.includes(ENVELOPE.format);
}

export function readBackup(bytes: Uint8Array): Backup | BackupRefusal {
  const text = decodeText(bytes);
  if (text === null) return { refused: 'notText' };
  const [headLine = '', ...sessionLines] = text.split(/[\r\n]/).filter((line) => line.trim());
  const json = parseJson(headLine);

  const envelope = envelopeSchema.safeParse(json).data;
  if (!envelope) return { refused: hasBackupMarker(text) ? 'damaged' : 'notABackup' };
  if (envelope.version > ENVELOPE.version) return { refused: 'newer' };

  const head = headSchema.safeParse(json).data;
  const tail = tailSchema.safeParse(parseJson(sessionLines.pop() ?? '')).data;
  return head && tail?.sessionCount === sessionLines.length
    ? { head, sessionLines }
    : { refused: 'damaged' };
}

/** The sessions on these lines, or null if any of them is damaged. */
export function readSessionLines(lines: readonly string[]): SessionLog[] | null {
  return z.array(sessionLogSchema).safeParse(lines.map(parseJson)).data ?? null;
}
