import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqlConnection, SqlParameters } from '../db/database';
import type { DatabaseFiles } from '../services/device';

export const databaseFiles: DatabaseFiles = {
  openConnection: async (fileName) => createConnection(await openDatabaseAsync(fileName)),
  deleteFile: (fileName) => deleteDatabaseAsync(fileName),
};

function createConnection(database: SQLiteDatabase): SqlConnection {
  return {
    getAll: (sql, parameters) => database.getAllAsync(sql, prefixNames(parameters)),
    getFirst: (sql, parameters) => database.getFirstAsync(sql, prefixNames(parameters)),
    async runStatement(sql, parameters) {
      await database.runAsync(sql, prefixNames(parameters));
    },
    async runBatch(sql, parameterSets) {
      const statement = await database.prepareAsync(sql);
      try {
        for (const parameters of parameterSets)
          await statement.executeAsync(prefixNames(parameters));
      } finally {
        await statement.finalizeAsync();
      }
    },
    runScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}

/** expo-sqlite matches a parameter by its full name, colon included. */
function prefixNames(parameters: SqlParameters = {}): SqlParameters {
  return Object.fromEntries(Object.entries(parameters).map(([name, value]) => [`:${name}`, value]));
}
