import { and, between, desc, eq, gt, isNotNull, or, type SQL, sql } from 'drizzle-orm/sql';
import { getTableColumns } from 'drizzle-orm/utils';

import type { DateRange, LocalDate } from '../domain/calendar';
import type { PhaseLog, Session, SessionLog } from '../domain/sessionLog';
import type { DayTempo, SessionTotal } from '../domain/trend';
import type { Db } from './db';
import { phaseLogs, sessions } from './schema';

// One JSON text a session is parsed far faster than its rows are mapped one value at a time.
const phasesOfSession = sql`(
  select json_group_array(json_object(
    'kind', kind, 'pieceSlot', piece_slot, 'phaseName', phase_name, 'round', round,
    'plannedSec', planned_sec, 'actualSec', actual_sec,
    'skipped', json(iif(skipped, 'true', 'false')), 'bpm', bpm
  ) order by position) from phase_logs where session_id = sessions.id
)`.mapWith((json: string) => JSON.parse(json) as PhaseLog[]);

function within({ from, to }: DateRange): SQL {
  return between(sessions.localDate, from, to);
}

function readLogs(db: Db, condition: SQL): Promise<SessionLog[]> {
  return db
    .select({ ...getTableColumns(sessions), phases: phasesOfSession })
    .from(sessions)
    .where(condition)
    .orderBy(sessions.localDate, sessions.startedAt);
}

/** Oldest first. Reports, the CSV and backups all read these rows. */
export function readSessions(db: Db, range: DateRange): Promise<SessionLog[]> {
  return readLogs(db, within(range));
}

export async function readSession(db: Db, id: string): Promise<SessionLog | undefined> {
  return (await readLogs(db, eq(sessions.id, id)))[0];
}

export function readTotals(db: Db, range: DateRange): Promise<SessionTotal[]> {
  const { localDate, totalSec } = sessions;
  return db.select({ localDate, totalSec }).from(sessions).where(within(range));
}

export function readLastSession(db: Db, condition?: SQL): Promise<Session | undefined> {
  return db
    .select()
    .from(sessions)
    .where(condition)
    .orderBy(desc(sessions.localDate), desc(sessions.startedAt))
    .limit(1)
    .get();
}

/** A note stands until a session is completed, so that a false start does not clear it. */
export async function readNoteForNextTime(db: Db): Promise<string | null> {
  const settlesNote = or(isNotNull(sessions.note), eq(sessions.status, 'completed'));
  return (await readLastSession(db, settlesNote))?.note ?? null;
}

export function readTempos(db: Db, range: DateRange): Promise<DayTempo[]> {
  const { phaseName, kind, bpm, actualSec } = phaseLogs;
  return db
    .select({ localDate: sessions.localDate, phaseName, bpm: sql<number>`max(${bpm})` })
    .from(sessions)
    .innerJoin(phaseLogs, eq(phaseLogs.sessionId, sessions.id))
    .where(and(within(range), eq(kind, 'practice'), isNotNull(bpm), gt(actualSec, 0)))
    .groupBy(sessions.localDate, phaseName)
    .orderBy(sessions.localDate);
}

/** The days with a session, oldest first. */
export async function readPractisedDays(db: Db, range?: DateRange): Promise<LocalDate[]> {
  const rows = await db
    .selectDistinct({ date: sessions.localDate })
    .from(sessions)
    .where(range && within(range))
    .orderBy(sessions.localDate);
  return rows.map(({ date }) => date);
}
