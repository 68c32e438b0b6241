import type { TFunction } from 'i18next';

import type { DateRange, LocalDate } from '../domain/calendar';
import { MEGABYTE } from '../domain/limits';

const DATE_STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  withWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'short' },
  initial: { weekday: 'narrow' },
  time: { hour: 'numeric', minute: '2-digit' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** Numbers and dates as the learner's region writes them. Files never use these. */
export interface Format {
  /** "12.5" for 125. */
  tenths: (tenths: number) => string;
  /** "12.5 min" for 125. */
  minutes: (tenths: number) => string;
  /** A position in a track, as m:ss.t. */
  mark: (sec: number) => string;
  size: (bytes: number) => string;
  date: (date: LocalDate, style: Exclude<DateStyle, 'time'>) => string;
  range: (range: DateRange) => string;
  time: (localTime: string) => string;
}

export function createFormat(tag: string, t: TFunction): Format {
  const oneDecimal = new Intl.NumberFormat(tag, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  // These are slow to make, so each is made once, when it is first needed.
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  // Stored dates and times are local already. Reading and writing them as UTC leaves them as they are.
  function moment(date: LocalDate, style: DateStyle, time = '12:00'): string {
    dateFormats[style] ??= new Intl.DateTimeFormat(tag, { ...DATE_STYLES[style], timeZone: 'UTC' });
    return dateFormats[style].format(new Date(`${date}T${time}:00Z`));
  }

  return {
    tenths: (tenths) => oneDecimal.format(tenths / 10),
    minutes: (tenths) => t('unit.minutes', { value: oneDecimal.format(tenths / 10) }),
    mark(sec) {
      const tenths = Math.round(sec * 10);
      return `${Math.floor(tenths / 600)}:${oneDecimal.format((tenths % 600) / 10).padStart(4, '0')}`;
    },
    size(bytes) {
      const megabytes = Math.ceil((bytes * 10) / MEGABYTE) / 10;
      return megabytes < 1000
        ? `${oneDecimal.format(megabytes)} MB`
        : `${oneDecimal.format(megabytes / 1000)} GB`;
    },
    date: moment,
    range({ from, to }) {
      // The year is given once, at the end where the language puts it.
      const yearLeads = moment(from, 'withYear').startsWith(from.slice(0, 4));
      const [first, last] = yearLeads
        ? (['withYear', 'dayAndMonth'] as const)
        : (['dayAndMonth', 'withYear'] as const);
      return `${moment(from, first)} – ${moment(to, last)}`;
    },
    time: (localTime) => moment('2000-01-01', 'time', localTime),
  };
}

/** Joins the facts that are present into one line. */
export function factLine(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
