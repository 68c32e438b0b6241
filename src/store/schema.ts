import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Config, Slot } from '../domain/config';
import type { Medium, RecordedPiece } from '../domain/recording';
import type { Checkpoint } from '../domain/run';
import type { Session } from '../domain/sessionLog';
import type { PhaseKind } from '../domain/timeline';

/** The id of the row in a table that holds at most one. */
export const ONLY_ROW = 1;

export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  dailyAimMin: integer().notNull(),
  recapAutoStart: integer({ mode: 'boolean' }).notNull(),
  learnerName: text().notNull(),
  csvSemicolons: integer({ mode: 'boolean' }).notNull(),
});

export const plans = sqliteTable('plans', {
  id: text().primaryKey(),
  name: text().notNull(),
  nameKey: text('name_key').notNull().unique(),
  config: text({ mode: 'json' }).$type<Config>().notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});

export const setup = sqliteTable('setup', {
  id: integer().primaryKey(),
  config: text({ mode: 'json' }).$type<Config>().notNull(),
  /** The plan that the setup was copied from, until the setup is edited. */
  planId: text().references(() => plans.id, { onDelete: 'set null' }),
});

export const audioRefs = sqliteTable('audio_refs', {
  id: text().primaryKey(),
  fileName: text().notNull(),
  localPath: text().notNull(),
  durationSec: real().notNull(),
  importedAt: text().notNull(),
});

/** The track that the learner chose when a plan asked for a file by another name. */
export const audioHints = sqliteTable('audio_hints', {
  hintKey: text().primaryKey(),
  audioId: text()
    .notNull()
    .references(() => audioRefs.id, { onDelete: 'cascade' }),
});

export const sessions = sqliteTable(
  'sessions',
  {
    id: text().primaryKey(),
    startedAt: text().notNull(),
    endedAt: text().notNull(),
    localDate: text().notNull(),
    localTime: text().notNull(),
    totalSec: integer().notNull(),
    status: text().$type<Session['status']>().notNull(),
    piece1Label: text(),
    piece2Label: text(),
    planName: text(),
    rating: integer(),
    note: text(),
  },
  (table) => [index('sessions_by_date').on(table.localDate, table.startedAt)],
);

export const phaseLogs = sqliteTable(
  'phase_logs',
  {
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    kind: text().$type<PhaseKind>().notNull(),
    pieceSlot: integer().$type<Slot>(),
    phaseName: text().notNull(),
    round: integer(),
    plannedSec: integer().notNull(),
    actualSec: integer().notNull(),
    skipped: integer({ mode: 'boolean' }).notNull(),
    bpm: integer(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.position] })],
);

export const recordings = sqliteTable(
  'recordings',
  {
    id: text().primaryKey(),
    sessionId: text()
      .notNull()
      .references(() => sessions.id),
    localPath: text().notNull(),
    medium: text().$type<Medium>().notNull(),
    durationSec: real().notNull(),
    sizeBytes: integer().notNull(),
    bpm: integer().notNull(),
    pieces: text({ mode: 'json' }).$type<RecordedPiece[]>().notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    index('recordings_by_date').on(table.createdAt, table.sizeBytes),
    index('recordings_by_session').on(table.sessionId),
  ],
);

/** The session under way, if any. */
export const unfinished = sqliteTable('unfinished', {
  id: integer().primaryKey(),
  sessionId: text()
    .notNull()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  checkpoint: text({ mode: 'json' }).$type<Checkpoint>().notNull(),
});

/** Media files that may be on disk although no row owns them. */
export const looseFiles = sqliteTable('loose_files', {
  path: text().primaryKey(),
});
