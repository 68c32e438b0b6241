import { randomUUID } from 'node:crypto';

import { writeBackupHead, writeBackupTail, writeSessionLines } from '../../src/domain/backupFile';
import { toSessionLog } from '../../src/domain/run';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { buildTimeline } from '../../src/domain/timeline';
import { twoRounds } from './configs';

/** The log of a routine played to its end, with a two-minute take if it has a recap. */
export function sessionOn(localDate, config = twoRounds({ recapOn: false }), changes = {}) {
  const localTime = changes.localTime ?? '19:00';
  const startedAt = `${localDate}T${localTime}:00.000Z`;
  const run = {
    id: randomUUID(),
    startedAt,
    localDate,
    localTime,
    planName: null,
    config,
    tracks: [],
  };
  const done = buildTimeline({ ...config, recapOn: false }, []).map(({ plannedSec }) => ({
    actualSec: plannedSec,
    skipped: false,
  }));
  const progress = { done, currentMs: 0, takesSec: config.recapOn ? 120 : 0, atMs: null };
  const outcome = { endedAt: startedAt, status: 'completed', rating: null, note: null };
  return { ...toSessionLog({ run, progress }, outcome), ...changes };
}

export function planNamed(name, config = twoRounds()) {
  const createdAt = '2026-01-01T00:00:00.000Z';
  return { id: randomUUID(), name, config, createdAt, updatedAt: createdAt };
}

export function backupText({
  config = null,
  planId = null,
  settings = {},
  plans = [],
  sessions = [],
}) {
  const head = {
    setup: config && { config, planId },
    settings: { ...DEFAULT_SETTINGS, ...settings },
    plans,
  };
  return writeBackupHead(head) + writeSessionLines(sessions) + writeBackupTail(sessions.length);
}
