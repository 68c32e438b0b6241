import { eq } from 'drizzle-orm/sql';

import { usesTrack } from '../domain/audioRef';
import { localDateOf, localTimeOf } from '../domain/calendar';
import { NOT_STARTED } from '../domain/progress';
import type { Recording } from '../domain/recording';
import type { Checkpoint } from '../domain/run';
import type { Db } from './db';
import { readTracks } from './library';
import { readTakeOf } from './recordings';
import { sessions, unfinished } from './schema';
import { readSettings } from './settings';
import { loadSetup } from './setup';
import type { Store } from './store';

/** What a session begins from, whether it is new or continued. */
export interface Launch extends Checkpoint {
  /** A take that was waiting in review. */
  recording: Recording | null;
  recapAutoStart: boolean;
}

export interface UnfinishedSession {
  checkpoint: Checkpoint;
  totalSec: number;
  /** It is offered until then. */
  expiresAtMs: number;
}

const CONTINUE_WITHIN_MS = 30 * 60_000;

export async function readUnfinished(db: Db): Promise<UnfinishedSession | undefined> {
  const row = await db
    .select({
      checkpoint: unfinished.checkpoint,
      totalSec: sessions.totalSec,
      at: sessions.endedAt,
    })
    .from(unfinished)
    .innerJoin(sessions, eq(sessions.id, unfinished.sessionId))
    .get();
  if (!row) return undefined;
  const { at, ...session } = row;
  return { ...session, expiresAtMs: Date.parse(at) + CONTINUE_WITHIN_MS };
}

export function launchFrom(store: Store, checkpoint: Checkpoint): Promise<Launch> {
  return store.read(async (db) => ({
    ...checkpoint,
    recording: (await readTakeOf(db, checkpoint.run.id)) ?? null,
    recapAutoStart: (await readSettings(db)).recapAutoStart,
  }));
}

/** Freezes the active setup into a new session. */
export async function launchNew(store: Store): Promise<Launch> {
  const { config, planName } = await loadSetup(store);
  const library = await store.read(readTracks);
  const nowMs = store.device.now();
  const run = {
    id: store.device.newId(),
    startedAt: new Date(nowMs).toISOString(),
    localDate: localDateOf(nowMs),
    localTime: localTimeOf(nowMs),
    planName,
    config,
    tracks: library.filter(({ id }) => usesTrack(config, id)),
  };
  return launchFrom(store, { run, progress: NOT_STARTED, absentFrom: null });
}
