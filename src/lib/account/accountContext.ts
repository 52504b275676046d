import type { i18n as I18n } from 'i18next';
import mitt, { type Emitter } from 'mitt';
import { createApiClient, setBearerToken, type ApiClient } from '../../api/client';
import { createDatabase, type Database } from '../../db/database';
import { migrateDatabase } from '../../db/migrate';
import type { PhotoStore } from '../../services/photos';
import type { Services } from '../../services/services';
import type { Credentials } from '../auth/credentials';
import { loadSyncStore, type SyncStore } from '../sync/syncStore';
import type { AccountEvents } from './accountEvents';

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
  const database = await openDatabase(services, user.id);
  return {
    user,
    services,
    i18n,
    api,
    database,
    photoStore: services.getPhotoStore(user.id),
    events: mitt<AccountEvents>(),
    syncStore: await loadSyncStore(database),
  };
}

/** The account's database must be closed. */
export async function deleteAccountFiles(context: AccountContext): Promise<void> {
  await context.services.databaseFiles.deleteFile(getDatabaseFileName(context.user.id));
  await context.photoStore.deleteAllFiles();
}

async function openDatabase({ databaseFiles }: Services, userId: string): Promise<Database> {
  const database = createDatabase(await databaseFiles.openConnection(getDatabaseFileName(userId)));
  try {
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

function getDatabaseFileName(userId: string): string {
  return `${userId}.db`;
}
