import { getApiErrorCode } from '../../api/errors';
import { pullRecords, type PullPage } from '../../api/sync';
import { readSyncCursor, writeSyncCursor } from '../../db/sync/syncProgress';
import type { AccountContext } from '../account/accountContext';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { applyRemoteRecords } from './applyRemoteRecords';
import { resetSyncProgress } from './resetSyncProgress';
import { decodeRecord } from './wireRecords';

export async function pullChanges(context: AccountContext, signal?: AbortSignal): Promise<void> {
  try {
    await pullPages(context, signal);
  } catch (error) {
    if (getApiErrorCode(error) !== 'stale_cursor') throw error;
    // The server was restored from a backup.
    await context.database.runTransaction(resetSyncProgress);
    await pullPages(context, signal);
  }
}

/** Writes each page while the next one downloads. */
async function pullPages(context: AccountContext, signal?: AbortSignal): Promise<void> {
  const { api, database } = context;
  let page = await pullRecords(api, await readSyncCursor(database), signal);
  while (page.hasMore) {
    const currentPage = page;
    [page] = await Promise.all([
      pullRecords(api, currentPage.cursor, signal),
      yieldToEventLoop().then(() => writePage(context, currentPage)),
    ]);
  }
  await writePage(context, page);
}

async function writePage({ database, events }: AccountContext, page: PullPage): Promise<void> {
  const remoteRecords = page.records.map(decodeRecord);
  const appliedCount = await database.runTransaction(async (transaction) => {
    await writeSyncCursor(transaction, page.cursor);
    return applyRemoteRecords(transaction, remoteRecords);
  });
  if (appliedCount > 0) events.emit('recordsPulled');
}
