export type SqlValue = string | number | null;

/** Runs one statement, and gives its rows as lists of values. */
export type Sqlite = (sql: string, params?: SqlValue[]) => Promise<unknown[][]>;
