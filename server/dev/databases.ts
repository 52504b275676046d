import { Client, escapeIdentifier, type QueryResult } from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/bankstick';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `sql` in the `postgres` database of the cluster that `databaseUrl` points to. */
export async function queryCluster(
  databaseUrl: string,
  sql: string,
  values: unknown[] = [],
): Promise<QueryResult> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const { rowCount } = await queryCluster(
    databaseUrl,
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  if (rowCount === 0) {
    await queryCluster(databaseUrl, `CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  }
}
