import Sqlite from 'better-sqlite3';
import { createSqliteConnection } from '../../test/sqliteConnection';
import { createDatabase, type SqlExecutor } from './database';

function openDatabase() {
  const sqlite = new Sqlite(':memory:').exec('CREATE TABLE items (name TEXT)');
  return createDatabase(createSqliteConnection(sqlite));
}

async function insertThenFail(transaction: SqlExecutor) {
  await transaction.runStatement("INSERT INTO items VALUES ('inside')");
  throw new Error('Simulated failure');
}

it('rolls back a transaction whose work throws', async () => {
  const database = openDatabase();

  await expect(database.runTransaction(insertThenFail)).rejects.toThrow('Simulated failure');

  expect(await database.getAll('SELECT name FROM items')).toEqual([]);
});

it('keeps a concurrent statement out of an open transaction', async () => {
  const database = openDatabase();

  await Promise.allSettled([
    database.runTransaction(insertThenFail),
    database.runStatement("INSERT INTO items VALUES ('outside')"),
  ]);

  expect(await database.getAll('SELECT name FROM items')).toEqual([{ name: 'outside' }]);
});
