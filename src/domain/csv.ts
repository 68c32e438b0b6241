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

function lines(rows: unknown[][], { csvSemicolons }: CsvStyle): string {
  if (rows.length === 0) return '';
  const delimiter = csvSemicolons ? ';' : ',';
  return unparse(rows, { delimiter, newline: LINE_END, escapeFormulae: true }) + LINE_END;
}

export function csvHeader(style: CsvStyle): string {
  return BYTE_ORDER_MARK + lines([COLUMNS], style);
}

export function csvRows(sessions: readonly SessionLog[], style: CsvStyle): string {
  const point = style.csvSemicolons ? ',' : '.';
  const minutes = (tenths: number): string => `${Math.floor(tenths / 10)}${point}${tenths % 10}`;
  const rows = sessions.flatMap((session) =>
    withTenths(session.phases).map(([phase, tenths]) => [
      session.id,
      session.localDate,
      session.localTime,
      minutes(toTenths(session.totalSec)),
      phase.phaseName,
      phase.kind,
      phase.pieceSlot,
      phase.round,
      minutes(tenths),
    ]),
  );
  return lines(rows, style);
}

export function csvFileName({ from, to }: DateRange, learnerName: string): string {
  const parts = [safeFileName(learnerName), 'practice', from, to];
  return `${parts.filter(Boolean).join('_')}.csv`;
}
