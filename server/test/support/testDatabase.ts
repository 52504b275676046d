import { randomBytes } from 'node:crypto';

import type { Pool } from 'pg';
import { pino } from 'pino';

import {
  createDatabaseIfMissing,
  DEFAULT_DATABASE_URL,
  queryCluster,
  replaceDatabaseName,
} from '../../dev/databases.js';
import { migrateDatabase } from '../../src/database/migrateDatabase.js';
import { createPool } from '../../src/database/pool.js';

interface TestDatabase {
  url: string;
  pool: Pool;
  drop: () => Promise<void>;
}

/** Creates and migrates a throwaway database in the cluster that `clusterUrl` points to. */
export async function createTestDatabase(
  clusterUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
): Promise<TestDatabase> {
  const name = `bankstick_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(clusterUrl, name);
  const logger = pino({ level: 'silent' });
  await createDatabaseIfMissing(url);
  await migrateDatabase(url, logger);
  const pool = createPool(url, logger);

  return {
    url,
    pool,
    drop: async () => {
      await pool.end();
      await queryCluster(clusterUrl, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
