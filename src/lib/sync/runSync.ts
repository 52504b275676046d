import { writeLastSyncedAt } from '../../db/sync/syncProgress';
import type { AccountContext } from '../account/accountContext';
import { uploadNextPhoto } from '../photos/uploadNextPhoto';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';

/**
 * Syncs until nothing is pending, and rejects at the first failure. Records sync again after each
 * photo, so a new catch never waits behind the whole photo queue. Runs must not overlap.
 */
export async function runSync(context: AccountContext, signal?: AbortSignal): Promise<void> {
  do {
    await syncRecords(context, signal);
  } while (await uploadNextPhoto(context, signal));
}

/** Pulls first, to detect a restored server or an unsupported record before anything is pushed. */
async function syncRecords(context: AccountContext, signal?: AbortSignal): Promise<void> {
  await pullChanges(context, signal);
  await pushChanges(context, signal);
  const lastSyncedAt = context.services.getCurrentTime();
  await writeLastSyncedAt(context.database, lastSyncedAt);
  context.syncStore.setState({ lastSyncedAt, failure: null });
}
