/** Brings a database up to this release's schema. */
import type { SqlConnection } from '../device/sql';
import migrations from './migrations/statements.json';

export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';
}

/** Call it inside a transaction. */
export async function migrate(connection: SqlConnection): Promise<void> {
  const [[version]] = await connection.query('pragma user_version');
  const applied = Number(version);
  if (applied > migrations.length) {
    throw new NewerDatabaseError();
  }
  if (applied < migrations.length) {
    for (const statement of migrations.slice(applied).flat()) {
      await connection.query(statement);
    }
    await connection.query(`pragma user_version = ${migrations.length}`);
  }
}
