/** Gathers the local database's SQL migrations into JSON, which Metro and Node can both import. */
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

const migrationsFolder = join(
  import.meta.dirname,
  '../apps/mobile/src/db/migrations',
);
const migrations = readMigrationFiles({ migrationsFolder }).map(({ sql }) =>
  sql.map(statement => statement.trim()),
);
writeFileSync(
  join(migrationsFolder, 'statements.json'),
  `${JSON.stringify(migrations, null, 2)}\n`,
);
