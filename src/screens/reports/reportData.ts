import { type LocalDate, weekFrom } from '../../domain/calendar';
import type { SessionLog } from '../../domain/sessionLog';
import {
  type PieceTempo,
  temposByPiece,
  trendRange,
  weeklyTotals,
  type WeekTotal,
} from '../../domain/trend';
import { type Change, changeFrom, summariseWeek, type Week } from '../../domain/week';
import { readSessions, readTempos, readTotals } from '../../store/history';
import type { Store } from '../../store/store';

export interface Report {
  monday: LocalDate;
  sessions: SessionLog[];
  week: Week;
  change: Change;
  trend: WeekTotal[];
  tempos: PieceTempo[];
}

export async function loadReport(store: Store, monday: LocalDate): Promise<Report> {
  const twelveWeeks = trendRange(monday);
  const [sessions, totals, tempos] = await store.read((db) =>
    Promise.all([
      readSessions(db, weekFrom(monday)),
      readTotals(db, twelveWeeks),
      readTempos(db, twelveWeeks),
    ]),
  );
  const week = summariseWeek(monday, sessions);
  const trend = weeklyTotals(monday, totals);
  const change = changeFrom(trend.at(-2)?.tenths ?? 0, week.tenths);
  return { monday, sessions, week, change, trend, tempos: temposByPiece(tempos) };
}
