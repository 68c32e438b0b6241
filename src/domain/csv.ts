import { unparse } from 'papaparse';

import type { DateRange } from './calendar';
import { toTenths, withTenths } from './minutes';
import { safeFileName } from './names';
import type { SessionLog } from './sessionLog';
import type { Settings } from './settings';

type CsvStyle = Pick<Settings, 'csvSemicolons'>;

const COLUMNS = [
  'session_id',
  'date',
  'start_time',
  'total_min',
  'phase_name',
  'kind',
  'piece',
  'round',
  'actual_min',
];

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

function getSeparators({ csvSemicolons }: CsvStyle): { delimiter: string; decimalMark: string } {
  return csvSemicolons
    ? { delimiter: ';', decimalMark: ',' }
    : { delimiter: ',', decimalMark: '.' };
}

/** Escaping dominates the cost of an export and names repeat, so each result is cached. */
function createTextEscaper(delimiter: string): (text: string) => string {
  const cache = new Map<string, string>();
  return (text) => {
    const field = cache.get(text) ?? unparse([[text]], { delimiter, escapeFormulae: true });
    cache.set(text, field);
    return field;
  };
}

export function formatCsvHeader(style: CsvStyle): string {
  return BYTE_ORDER_MARK + COLUMNS.join(getSeparators(style).delimiter) + LINE_END;
}

export function formatCsvRows(sessions: readonly SessionLog[], style: CsvStyle): string {
  const { delimiter, decimalMark } = getSeparators(style);
  const escapeText = createTextEscaper(delimiter);
  const formatMinutes = (tenths: number): string =>
    `${Math.floor(tenths / 10)}${decimalMark}${tenths % 10}`;
  const rows = sessions.flatMap((session) =>
    withTenths(session.phases).map(([phase, tenths]) => [
      escapeText(session.id),
      session.localDate,
      session.localTime,
      formatMinutes(toTenths(session.totalSec)),
      escapeText(phase.phaseName),
      phase.kind,
      phase.pieceSlot ?? '',
      phase.round ?? '',
      formatMinutes(tenths),
    ]),
  );
  return rows.map((fields) => fields.join(delimiter) + LINE_END).join('');
}

export function csvFileName({ from, to }: DateRange, learnerName: string): string {
  const parts = [safeFileName(learnerName), 'practice', from, to];
  return `${parts.filter(Boolean).join('_')}.csv`;
}
