import Sqlite from 'better-sqlite3';
import { createSqliteConnection } from '../../test/sqliteConnection';
import { createDatabase } from './database';
import { migrateDatabase } from './migrate';

const FIRST_SCRIPT = "CREATE TABLE items (name TEXT); INSERT INTO items VALUES ('first')";

async function openMigratedDatabase() {
  const database = createDatabase(createSqliteConnection(new Sqlite(':memory:')));
  await migrateDatabase(database, [FIRST_SCRIPT]);
  return database;
}

it('runs only the scripts that the database has not run', async () => {
  const database = await openMigratedDatabase();

  await migrateDatabase(database, [FIRST_SCRIPT, "INSERT INTO items VALUES ('second')"]);

  expect(await database.getAll('SELECT name FROM items')).toEqual([
    { name: 'first' },
    { name: 'second' },
  ]);
});

it('keeps the data when a script fails part-way', async () => {
  const database = await openMigratedDatabase();

  const migration = migrateDatabase(database, [FIRST_SCRIPT, 'DELETE FROM items; INVALID']);

  await expect(migration).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
  expect(await database.getAll('SELECT name FROM items')).toEqual([{ name: 'first' }]);
});

it('refuses a database from a newer app version', async () => {
  const database = await openMigratedDatabase();

  await expect(migrateDatabase(database, [])).rejects.toThrow('user_version must be at most 0');
});
