import type { Database } from './database';
import { INITIAL_SCHEMA } from './migrations/001-initial-schema';

/** Append only: `user_version` is the number of these scripts that a database has run. */
const MIGRATION_SCRIPTS = [INITIAL_SCHEMA];

/** One pulled page changes more of the indexes than SQLite's default cache of 2 MB holds. */
const CONNECTION_SETTINGS = 'PRAGMA journal_mode = WAL; PRAGMA cache_size = -16000';

/** Each script commits together with its version, so a failed script changes nothing. */
export async function migrateDatabase(
  database: Database,
  scripts: readonly string[] = MIGRATION_SCRIPTS,
): Promise<void> {
  await database.runScript(CONNECTION_SETTINGS);
  const appliedCount = await readUserVersion(database);
  if (appliedCount > scripts.length) {
    throw new Error(`user_version must be at most ${scripts.length}, received ${appliedCount}`);
  }

  for (const [index, script] of scripts.entries()) {
    if (index < appliedCount) continue;
    await database.runTransaction(async (transaction) => {
      await transaction.runScript(script);
      await transaction.runScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

async function readUserVersion(database: Database): Promise<number> {
  const row = await database.getFirst<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}
