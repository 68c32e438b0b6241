import fc from 'fast-check';
import { parse } from 'papaparse';

import { mondayOf } from '../../../src/domain/calendar';
import { csvFileName, formatCsvHeader, formatCsvRows } from '../../../src/domain/csv';
import { changeFrom, splitByName, summariseWeek } from '../../../src/domain/week';
import { createPiece, createTwoRoundConfig } from '../../support/configs';
import { createSessionLog } from '../../support/history';

const MONDAY = '2026-03-02';
const COMMA_STYLE = { csvSemicolons: false };

function createLog(configOverrides = {}, pieceOverrides = {}) {
  return createSessionLog(
    MONDAY,
    createTwoRoundConfig({ recapOn: false, ...configOverrides }, pieceOverrides),
  );
}

function parseExportedCsv(logs) {
  const text = formatCsvHeader(COMMA_STYLE) + formatCsvRows(logs, COMMA_STYLE);
  return parse(text, { header: true, delimiter: ',', skipEmptyLines: true }).data;
}

function sumTenths(rows) {
  return rows.reduce((sum, row) => sum + Math.round(row.actual_min * 10), 0);
}

describe('rounding', () => {
  test('ten rounds of 45 + 75 s after 60 s add up to 21.0 min', () => {
    const log = createLog({ warmupSec: 60 }, { listenSec: 45, practiceSec: 75, rounds: 10 });
    expect(sumTenths(parseExportedCsv([log]))).toBe(210);
  });

  test('three sessions of 608 s add up to 30.3 min', () => {
    const logs = Array.from({ length: 3 }, () => createLog({ warmupSec: 428 }));
    expect(summariseWeek(MONDAY, logs).tenths).toBe(303);
  });

  test('the CSV rows of any sessions add up to the week total', () => {
    const secondsArbitrary = fc.integer({ min: 10, max: 600 });
    const pieceArbitrary = fc.record({
      listenSec: secondsArbitrary,
      practiceSec: secondsArbitrary,
    });
    fc.assert(
      fc.property(fc.array(pieceArbitrary), (pieces) => {
        const logs = pieces.map((piece) => createLog({}, piece));
        expect(sumTenths(parseExportedCsv(logs))).toBe(summariseWeek(MONDAY, logs).tenths);
      }),
    );
  });
});

describe('weeks', () => {
  test.each([
    ['2027-01-03', '2026-12-28'],
    ['2027-01-04', '2027-01-04'],
    ['2028-02-29', '2028-02-28'],
  ])('%s belongs to the week of Monday %s', (date, expectedMonday) => {
    expect(mondayOf(date)).toBe(expectedMonday);
  });

  test('60 to 45 min is a change of −15.0 min and −25%', () => {
    expect(changeFrom(600, 450)).toEqual({ tenths: -150, percent: -25 });
  });

  test('there is no percentage after an empty week', () => {
    expect(changeFrom(0, 450)).toEqual({ tenths: 450, percent: null });
  });

  test('two pieces with the same name are merged in the split', () => {
    const pieces = [1, 2].map((slot) => createPiece({ slot, phaseName: '__proto__', rounds: 1 }));
    expect(splitByName([createLog({ pieces })])).toMatchObject([
      { name: 'Scales', tenths: 50 },
      { name: '__proto__', tenths: 140 },
    ]);
  });
});

describe('CSV', () => {
  test('the header has a byte-order mark and ends in CRLF', () => {
    expect(formatCsvHeader(COMMA_STYLE)).toBe(
      '\uFEFFsession_id,date,start_time,total_min,phase_name,kind,piece,round,actual_min\r\n',
    );
  });

  test('a row has the slot as its piece, and null as an empty field', () => {
    const log = createLog();
    expect(formatCsvRows([log], COMMA_STYLE).split('\r\n').slice(0, 2)).toEqual([
      `${log.id},2026-03-02,19:00,8.0,Scales,warmup,,,5.0`,
      `${log.id},2026-03-02,19:00,8.0,Etude,listen,1,1,0.5`,
    ]);
  });

  test.each(['=1+1', '-5 bpm', '+8va', '@home'])(
    'the name %s is guarded against formula evaluation',
    (name) => {
      expect(parseExportedCsv([createLog({ warmupName: name })])[0].phase_name).toBe(`'${name}`);
    },
  );

  test('the European style uses semicolons and decimal commas', () => {
    const log = createLog({ warmupName: 'A; B' });
    expect(formatCsvRows([log], { csvSemicolons: true })).toContain(
      ';19:00;8,0;"A; B";warmup;;;5,0\r\n',
    );
  });

  test('the file name starts with the sanitized name of the learner', () => {
    expect(csvFileName({ from: MONDAY, to: '2026-03-08' }, 'Mia/Li')).toBe(
      'Mia-Li_practice_2026-03-02_2026-03-08.csv',
    );
  });
});
