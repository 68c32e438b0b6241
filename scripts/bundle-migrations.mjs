// Metro cannot import .sql files, so the app reads drizzle-kit's migrations from one JSON file.
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrationsFolder = 'src/store/migrations';
const migrations = readMigrationFiles({ migrationsFolder }).map(({ sql }) =>
  sql.map((statement) => statement.trim()),
);
writeFileSync(`${migrationsFolder}/statements.json`, `${JSON.stringify(migrations, null, 2)}\n`);
