import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A day of the learner's calendar, as `YYYY-MM-DD`. These sort as text. */
export type LocalDate = string;

/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export function localDateOf(moment: Date | number): LocalDate {
  return lightFormat(moment, 'yyyy-MM-dd');
}

export function localTimeOf(momentMs: number): string {
  return lightFormat(momentMs, 'HH:mm');
}

export function plusDays(date: LocalDate, days: number): LocalDate {
  return localDateOf(addDays(parseISO(date), days));
}

/** Weeks start on Monday in every locale. */
export function mondayOf(date: LocalDate): LocalDate {
  return localDateOf(startOfISOWeek(parseISO(date)));
}

export function weekFrom(monday: LocalDate): DateRange {
  return { from: monday, to: plusDays(monday, 6) };
}

export function daysOfWeek(monday: LocalDate): LocalDate[] {
  return Array.from({ length: 7 }, (_, day) => plusDays(monday, day));
}

export function msUntilMidnight(nowMs: number): number {
  return startOfDay(addDays(nowMs, 1)).getTime() - nowMs;
}
