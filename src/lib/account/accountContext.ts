import type { i18n as I18n } from 'i18next';
import mitt, { type Emitter } from 'mitt';
import { createApiClient, setBearerToken, type ApiClient } from '../../api/client';
import { createDatabase, type Database } from '../../db/database';
import { migrateDatabase } from '../../db/migrate';
import type { PhotoStore } from '../../services/photos';
import type { Services } from '../../services/services';
import type { Credentials } from '../auth/credentials';
import { linkLogToUser } from '../sync/resetSyncProgress';
import { loadSyncStore, type SyncStore } from '../sync/syncStore';
import type { AccountEvents } from './accountEvents';

const STORAGE_KEY_LENGTH = 32;

/** The dependencies of every use case, for one signed-in account. */
export interface AccountContext {
  user: Credentials['user'];
  services: Services;
  i18n: I18n;
  database: Database;
  photoStore: PhotoStore;
  api: ApiClient;
  events: Emitter<AccountEvents>;
  syncStore: SyncStore;
}

/** Opens and migrates the account's database. Starts no background task. */
export async function openAccountContext(
  services: Services,
  i18n: I18n,
  { user, token }: Credentials,
): Promise<AccountContext> {
  const api = createApiClient(services.apiUrl);
  setBearerToken(api, token);
  const storageKey = await getStorageKey(services, user);
  const database = await openDatabase(services, storageKey, user.id);
  return {
    user,
    services,
    i18n,
    api,
    database,
    photoStore: services.getPhotoStore(storageKey),
    events: mitt<AccountEvents>(),
    syncStore: await loadSyncStore(database),
  };
}

/** The account's database must be closed. */
export async function deleteAccountFiles({
  services,
  user,
  photoStore,
}: AccountContext): Promise<void> {
  const storageKey = await getStorageKey(services, user);
  await services.databaseFiles.deleteFile(getDatabaseFileName(storageKey));
  await photoStore.deleteAllFiles();
}

async function openDatabase(
  { databaseFiles }: Services,
  storageKey: string,
  userId: string,
): Promise<Database> {
  const connection = await databaseFiles.openConnection(getDatabaseFileName(storageKey));
  const database = createDatabase(connection);
  try {
    await migrateDatabase(database);
    await database.runTransaction((transaction) => linkLogToUser(transaction, userId));
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Names the account's files by its address, because a server restore can change the user id. */
async function getStorageKey(services: Services, user: Credentials['user']): Promise<string> {
  return (await services.hashText(user.email)).slice(0, STORAGE_KEY_LENGTH);
}

function getDatabaseFileName(storageKey: string): string {
  return `${storageKey}.db`;
}
