import { and, count, desc, eq, inArray, lt, or, type SQL, sql } from 'drizzle-orm/sql';
import { getTableColumns } from 'drizzle-orm/utils';

import type { TempFile } from '../device/files';
import { extensionOf } from '../domain/names';
import type { Recording } from '../domain/recording';
import { pieceLabels, type Session } from '../domain/sessionLog';
import type { Db } from './db';
import { deleteWithFiles, keepFile } from './mediaFiles';
import { recordings, sessions } from './schema';
import { type Page, type Store, timestamp } from './store';

export type TakeFacts = Pick<Recording, 'sessionId' | 'medium' | 'durationSec' | 'bpm' | 'pieces'>;

export type ListedRecording = Recording &
  Pick<Session, 'localDate' | 'localTime' | 'piece1Label' | 'piece2Label'>;

const FIRST: Page = { offset: 0, limit: 1 };

export function addRecording(store: Store, file: TempFile, facts: TakeFacts): Promise<Recording> {
  const id = store.device.newId();
  const localPath = `takes/${id}${extensionOf(file.name)}`;
  return keepFile(store, file, localPath, async (db, sizeBytes) => {
    const recording = { ...facts, id, localPath, sizeBytes, createdAt: timestamp(store) };
    await db.insert(recordings).values(recording);
    return recording;
  });
}

/** The session keeps its minutes. */
export function deleteRecording(store: Store, id: string): Promise<void> {
  return deleteWithFiles(store, (db) =>
    db.delete(recordings).where(eq(recordings.id, id)).returning(),
  );
}

/** Newest first. */
export function readRecordings(db: Db, page: Page, condition?: SQL): Promise<ListedRecording[]> {
  const { localDate, localTime, piece1Label, piece2Label } = sessions;
  return db
    .select({ ...getTableColumns(recordings), localDate, localTime, piece1Label, piece2Label })
    .from(recordings)
    .innerJoin(sessions, eq(sessions.id, recordings.sessionId))
    .where(condition)
    .orderBy(desc(recordings.createdAt))
    .limit(page.limit)
    .offset(page.offset);
}

export async function readRecording(db: Db, id: string): Promise<ListedRecording | undefined> {
  return (await readRecordings(db, FIRST, eq(recordings.id, id)))[0];
}

export async function readTakeOf(db: Db, sessionId: string): Promise<ListedRecording | undefined> {
  return (await readRecordings(db, FIRST, eq(recordings.sessionId, sessionId)))[0];
}

/** The latest earlier take that has a piece in common with this one, in either slot. */
export async function readPreviousTake(db: Db, id: string): Promise<ListedRecording | undefined> {
  const take = await readRecording(db, id);
  if (!take) return undefined;
  const labels = pieceLabels(take);
  const samePiece = or(
    inArray(sessions.piece1Label, labels),
    inArray(sessions.piece2Label, labels),
  );
  const earlier = lt(recordings.createdAt, take.createdAt);
  return (await readRecordings(db, FIRST, and(earlier, samePiece)))[0];
}

export interface SpaceUsed {
  count: number;
  bytes: number;
}

export async function readSpaceUsed(db: Db): Promise<SpaceUsed> {
  const bytes = sql<number>`total(${recordings.sizeBytes})`;
  return (await db.select({ count: count(), bytes }).from(recordings).get()) as SpaceUsed;
}
