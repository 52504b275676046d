import { DatabaseError, Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 30_000;

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;
/** pg reports socket failures and its own timeouts as plain errors. */
const UNAVAILABLE_MESSAGE =
  /ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|Connection terminated|connection error|trying to connect|Query read timeout/;

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    statement_timeout: QUERY_TIMEOUT_MS,
    // Releases the row locks of an instance that hangs inside a transaction.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
  });

  // An 'error' event without a listener ends the process. The pool emits it only for idle clients.
  pool.on('error', ({ message }) => logger.debug({ reason: message }, 'Idle client removed'));
  pool.on('connect', (client) => {
    client.on('error', ({ message }) =>
      logger.warn({ reason: message }, 'Database connection lost'),
    );
  });
  return pool;
}

export async function runInTransaction<Result>(
  pool: Pool,
  callback: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Destroying the connection rolls back, even when it could no longer run ROLLBACK.
    client.release(true);
    throw error;
  }
}

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof DatabaseError) {
    return UNAVAILABLE_SQLSTATE.test(error.code ?? '');
  }
  if (error instanceof AggregateError) {
    return error.errors.some(isDatabaseUnavailable);
  }
  return error instanceof Error && UNAVAILABLE_MESSAGE.test(error.message);
}
