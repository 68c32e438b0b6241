// SQLite's worker looks for its binary beside itself first, and logs errors if it is not there.
import { copyFileSync } from 'node:fs';

copyFileSync(
  new URL(import.meta.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm')),
  'dev/dist/_expo/static/js/web/sqlite3.wasm',
);
