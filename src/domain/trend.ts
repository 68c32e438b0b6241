import { type DateRange, type LocalDate, plusDays, weekFrom } from './calendar';
import { sumOf, toTenths } from './minutes';
import type { Session } from './sessionLog';

const TREND_WEEKS = 12;

export type SessionTotal = Pick<Session, 'localDate' | 'totalSec'>;

/** The fastest click that a piece was practised to on one day. */
export interface DayTempo {
  localDate: LocalDate;
  phaseName: string;
  bpm: number;
}

export interface PieceTempo {
  name: string;
  firstBpm: number;
  lastBpm: number;
  /** Oldest first. */
  days: DayTempo[];
}

export interface WeekTotal {
  monday: LocalDate;
  tenths: number;
}

/** The twelve weeks that end with the given one. */
export function trendRange(monday: LocalDate): DateRange {
  return { from: plusDays(monday, -7 * (TREND_WEEKS - 1)), to: weekFrom(monday).to };
}

export function tenthsWithin(totals: readonly SessionTotal[], { from, to }: DateRange): number {
  const within = totals.filter(({ localDate }) => from <= localDate && localDate <= to);
  return sumOf(within, ({ totalSec }) => toTenths(totalSec));
}

export function weeklyTotals(lastMonday: LocalDate, totals: readonly SessionTotal[]): WeekTotal[] {
  const { from } = trendRange(lastMonday);
  return Array.from({ length: TREND_WEEKS }, (_, week) => {
    const monday = plusDays(from, 7 * week);
    return { monday, tenths: tenthsWithin(totals, weekFrom(monday)) };
  });
}

/** Groups days, given oldest first, by piece. The piece practised most recently comes first. */
export function temposByPiece(days: readonly DayTempo[]): PieceTempo[] {
  const pieces = new Map<string, PieceTempo>();
  for (const day of days.toReversed()) {
    const { phaseName: name, bpm } = day;
    const later = pieces.get(name) ?? { name, lastBpm: bpm, days: [] };
    pieces.set(name, { ...later, firstBpm: bpm, days: [day, ...later.days] });
  }
  return [...pieces.values()];
}
