/**
 * Minutes are reported in whole tenths. Each session is rounded once, and every screen and the CSV
 * add up those same tenths, so that no two totals can disagree.
 */
export function toTenths(sec: number): number {
  return Math.round(sec / 6);
}

/** Gives each row the step in the rounded running total, so that the rows add up to the session. */
export function withTenths<Row extends { actualSec: number }>(
  rows: readonly Row[],
): [row: Row, tenths: number][] {
  let runningSec = 0;
  return rows.map((row) => {
    const before = toTenths(runningSec);
    runningSec += row.actualSec;
    return [row, toTenths(runningSec) - before];
  });
}

export function sumOf<Item>(items: readonly Item[], amountOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + amountOf(item), 0);
}
