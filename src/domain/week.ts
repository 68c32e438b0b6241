import { daysOfWeek, type LocalDate } from './calendar';
import { sumOf, withTenths } from './minutes';
import type { SessionLog } from './sessionLog';
import type { PhaseKind } from './timeline';

/** The time that went to one phase name. */
export interface Share {
  name: string;
  /** A piece counts as `practice`, its listening included. */
  kind: PhaseKind;
  tenths: number;
}

export interface Day {
  date: LocalDate;
  tenths: number;
  split: Share[];
}

export interface Week {
  days: Day[];
  split: Share[];
  tenths: number;
}

/** Time by phase name, in the order in which the names first came up. */
export function splitByName(sessions: readonly Pick<SessionLog, 'phases'>[]): Share[] {
  const shares = new Map<string, Share>();
  for (const [row, tenths] of sessions.flatMap(({ phases }) => withTenths(phases))) {
    const kind = row.kind === 'listen' ? 'practice' : row.kind;
    const share = shares.get(row.phaseName) ?? { name: row.phaseName, kind, tenths: 0 };
    shares.set(row.phaseName, { ...share, tenths: share.tenths + tenths });
  }
  return [...shares.values()];
}

export function summariseWeek(monday: LocalDate, sessions: readonly SessionLog[]): Week {
  const days = daysOfWeek(monday).map((date) => {
    const split = splitByName(sessions.filter((session) => session.localDate === date));
    return { date, split, tenths: sumOf(split, (share) => share.tenths) };
  });
  return { days, split: splitByName(sessions), tenths: sumOf(days, (day) => day.tenths) };
}

export interface Change {
  tenths: number;
  /** Null when the week before had no practice to compare with. */
  percent: number | null;
}

export function changeFrom(priorTenths: number, tenths: number): Change {
  const difference = tenths - priorTenths;
  return {
    tenths: difference,
    percent: priorTenths > 0 ? Math.round((difference * 100) / priorTenths) : null,
  };
}
