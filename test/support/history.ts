import { randomUUID } from 'node:crypto';

import { writeBackupHead, writeBackupTail, writeSessionLines } from '../../src/domain/backupFile';
import { toSessionLog } from '../../src/domain/run';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { buildTimeline } from '../../src/domain/timeline';
import { createTwoRoundConfig } from './configs';

/** The log of `config` run to completion (8.0 min by default), with a 120 s take if `recapOn`. */
export function createSessionLog(
  localDate,
  config = createTwoRoundConfig({ recapOn: false }),
  overrides = {},
) {
  const localTime = overrides.localTime ?? '19:00';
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
  return { ...toSessionLog({ run, progress }, outcome), ...overrides };
}

export function createPlan(name, config = createTwoRoundConfig()) {
  const createdAt = '2026-01-01T00:00:00.000Z';
  return { id: randomUUID(), name, config, createdAt, updatedAt: createdAt };
}

export function serializeBackup({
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
