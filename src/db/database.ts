import { Mutex } from 'async-mutex';

/** Values for the `:name` parameters of a statement. Keys that it does not name are ignored. */
export type SqlParameters = Record<string, string | number | null>;

/** Runs statements, either each on its own or inside a transaction. */
export interface SqlExecutor {
  getAll<Row>(sql: string, parameters?: SqlParameters): Promise<Row[]>;
  getFirst<Row>(sql: string, parameters?: SqlParameters): Promise<Row | null>;
  runStatement(sql: string, parameters?: SqlParameters): Promise<void>;
  /** Prepares `sql` once and runs it for each element of `parameterSets`. */
  runBatch(sql: string, parameterSets: readonly SqlParameters[]): Promise<void>;
  runScript(sql: string): Promise<void>;
}

export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

export interface Database extends SqlConnection {
  /** `work` must use only `transaction`: a call on the database would wait for `work` forever. */
  runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

/** Serializes access to `connection`, where any statement would join an open transaction. */
export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  return {
    getAll: (sql, parameters) => mutex.runExclusive(() => connection.getAll(sql, parameters)),
    getFirst: (sql, parameters) => mutex.runExclusive(() => connection.getFirst(sql, parameters)),
    runStatement: (sql, parameters) =>
      mutex.runExclusive(() => connection.runStatement(sql, parameters)),
    runBatch: (sql, parameterSets) =>
      mutex.runExclusive(() => connection.runBatch(sql, parameterSets)),
    runScript: (sql) => mutex.runExclusive(() => connection.runScript(sql)),
    runTransaction: (work) => mutex.runExclusive(() => runInTransaction(connection, work)),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}

async function runInTransaction<Result>(
  connection: SqlConnection,
  work: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await connection.runScript('BEGIN');
  try {
    const result = await work(connection);
    await connection.runScript('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails if SQLite has already rolled back, as it does when the disk is full.
    await connection.runScript('ROLLBACK').catch((rollbackError: unknown) => {
      throw new AggregateError([error, rollbackError], 'The transaction and its ROLLBACK failed');
    });
    throw error;
  }
}
