import Sqlite from 'better-sqlite3';
import type { SqlConnection, SqlParameters } from '../src/db/database';
import type { DatabaseFiles } from '../src/services/device';

/** Adapts a better-sqlite3 database, which is real SQLite, to the app's interface. */
export function createSqliteConnection(sqlite: Sqlite.Database): SqlConnection {
  return {
    getAll: async <Row>(sql: string, parameters: SqlParameters = {}) =>
      sqlite.prepare(sql).all(parameters) as Row[],
    getFirst: async <Row>(sql: string, parameters: SqlParameters = {}) =>
      (sqlite.prepare(sql).get(parameters) ?? null) as Row | null,
    async runStatement(sql, parameters = {}) {
      sqlite.prepare(sql).run(parameters);
    },
    async runBatch(sql, parameterSets) {
      const statement = sqlite.prepare(sql);
      for (const parameters of parameterSets) statement.run(parameters);
    },
    async runScript(sql) {
      sqlite.exec(sql);
    },
    async close() {
      sqlite.close();
    },
  };
}

/** In-memory databases that keep their content from `close` to the next `openConnection`. */
export function createMemoryDatabaseFiles(): DatabaseFiles & {
  files: Map<string, Sqlite.Database>;
} {
  const files = new Map<string, Sqlite.Database>();
  return {
    files,
    async openConnection(fileName) {
      const sqlite = files.get(fileName) ?? new Sqlite(':memory:');
      files.set(fileName, sqlite);
      return { ...createSqliteConnection(sqlite), close: () => Promise.resolve() };
    },
    async deleteFile(fileName) {
      files.get(fileName)?.close();
      files.delete(fileName);
    },
  };
}
