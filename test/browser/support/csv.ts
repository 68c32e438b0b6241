import { parse } from 'papaparse';

/** Rows keyed by column name. Throws if a row has more or fewer fields than the header. */
export function parseCsv(text) {
  const { data, errors } = parse(text, { header: true, delimiter: ',', skipEmptyLines: true });
  if (errors.length > 0) throw new Error(`Invalid CSV: ${errors[0].message}`);
  return data;
}
