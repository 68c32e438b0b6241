import type { Bytes, TempFile } from '../device/files';
import {
  backupFileName,
  writeBackupHead,
  writeBackupTail,
  writeSessionLines,
} from '../domain/backupFile';
import { type DateRange, type LocalDate, localDateOf } from '../domain/calendar';
import { csvFileName, formatCsvHeader, formatCsvRows } from '../domain/csv';
import type { PlanContent } from '../domain/plan';
import { planFileName, writePlanFile } from '../domain/planFile/write';
import type { SessionLog } from '../domain/sessionLog';
import { readPractisedDays, readSessions } from './history';
import { readPlans } from './plans';
import { readSettings } from './settings';
import { readSavedSetup } from './setup';
import { inSlices, type OnProgress } from './slices';
import type { Store } from './store';

const DAYS_A_SLICE = 30;

function encode(text: string): Bytes {
  return new TextEncoder().encode(text);
}

function spanOf(days: readonly LocalDate[]): DateRange {
  return { from: days[0] ?? '', to: days.at(-1) ?? '' };
}

interface HistoryFile {
  head: string;
  days: LocalDate[];
  lines: (sessions: SessionLog[]) => string;
  tail?: (sessionCount: number) => string;
}

async function* historyChunks(
  store: Store,
  { head, days, lines, tail }: HistoryFile,
  onProgress?: OnProgress,
): AsyncGenerator<Bytes> {
  yield encode(head);
  let sessionCount = 0;
  for (const slice of inSlices(days, DAYS_A_SLICE, onProgress)) {
    const sessions = await store.read((db) => readSessions(db, spanOf(slice)));
    sessionCount += sessions.length;
    yield encode(lines(sessions));
  }
  if (tail) yield encode(tail(sessionCount));
}

export function exportPlan(store: Store, plan: PlanContent): Promise<TempFile> {
  return store.device.temp.write(planFileName(plan.name), [encode(writePlanFile(plan))]);
}

/** The sessions of a range, or all of them. Null if there are none. */
export async function exportCsv(
  store: Store,
  range?: DateRange,
  onProgress?: OnProgress,
): Promise<TempFile | null> {
  const days = await store.read((db) => readPractisedDays(db, range));
  if (days.length === 0) return null;
  const settings = await store.read(readSettings);
  const file: HistoryFile = {
    head: formatCsvHeader(settings),
    days,
    lines: (logs) => formatCsvRows(logs, settings),
  };
  const name = csvFileName(range ?? spanOf(days), settings.learnerName);
  return store.device.temp.write(name, historyChunks(store, file, onProgress));
}

export async function exportBackup(store: Store, onProgress?: OnProgress): Promise<TempFile> {
  const file = await store.read(async (db): Promise<HistoryFile> => {
    const setup = await readSavedSetup(db);
    const head = writeBackupHead({
      setup: setup ? { config: setup.config, planId: setup.planId } : null,
      settings: await readSettings(db),
      plans: await readPlans(db),
    });
    return {
      head,
      days: await readPractisedDays(db),
      lines: writeSessionLines,
      tail: writeBackupTail,
    };
  });
  const name = backupFileName(localDateOf(store.device.now()));
  return store.device.temp.write(name, historyChunks(store, file, onProgress));
}
