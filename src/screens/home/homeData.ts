import type { AudioRef } from '../../domain/audioRef';
import { type LocalDate, mondayOf, weekFrom } from '../../domain/calendar';
import type { SessionTotal } from '../../domain/trend';
import { readLastSession, readNoteForNextTime, readTotals } from '../../store/history';
import { readUnfinished, type UnfinishedSession } from '../../store/launch';
import { readTracks } from '../../store/library';
import { readSettings } from '../../store/settings';
import { loadSetup, type Setup } from '../../store/setup';
import type { Store } from '../../store/store';

export interface HomeData {
  setup: Setup;
  tracks: AudioRef[];
  dailyAimMin: number;
  thisWeek: SessionTotal[];
  lastDate: LocalDate | undefined;
  note: string | null;
  unfinished: UnfinishedSession | undefined;
}

export async function loadHome(store: Store, today: LocalDate): Promise<HomeData> {
  const setup = await loadSetup(store);
  return store.read(async (db) => ({
    setup,
    tracks: await readTracks(db),
    dailyAimMin: (await readSettings(db)).dailyAimMin,
    thisWeek: await readTotals(db, weekFrom(mondayOf(today))),
    lastDate: (await readLastSession(db))?.localDate,
    note: await readNoteForNextTime(db),
    unfinished: await readUnfinished(db),
  }));
}
