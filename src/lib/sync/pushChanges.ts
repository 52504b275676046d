import { group } from 'd3-array';
import { MAX_PUSH_SIZE, pushRecords, type PushResult, type WireRecord } from '../../api/sync';
import type { Database, SqlExecutor } from '../../db/database';
import { RECORD_TABLES } from '../../db/recordTables';
import {
  listPendingSyncMeta,
  markRecordsAccepted,
  markRecordsRejected,
  type RejectedRecord,
} from '../../db/sync/syncMeta';
import type { RecordKey, SyncMeta, VersionedRecord } from '../../domain/recordVersions';
import type { AccountContext } from '../account/accountContext';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { applyRemoteRecords } from './applyRemoteRecords';
import { canUpload } from './canUpload';
import { decodeRecord, encodeRecord, encodeTombstone } from './wireRecords';

interface PendingChange {
  syncMeta: SyncMeta;
  wireRecord: WireRecord;
}

/** Pushes batches until no record is pending, including those written in the meantime. */
export async function pushChanges(context: AccountContext, signal?: AbortSignal): Promise<void> {
  const { database } = context;
  let batch = await readBatch(database);
  while (batch.length > 0) {
    const [, followingBatch] = await Promise.all([
      pushBatch(context, batch, signal),
      readFollowingBatch(database, batch),
    ]);
    batch = followingBatch.length > 0 ? followingBatch : await readBatch(database);
  }
}

async function pushBatch(
  { api, database, events }: AccountContext,
  batch: readonly PendingChange[],
  signal?: AbortSignal,
): Promise<void> {
  const wireRecords = batch.map(({ wireRecord }) => wireRecord);
  const results = await pushRecords(api, wireRecords, signal);
  const replacedCount = await database.runTransaction((transaction) =>
    applyPushResults(transaction, batch, results),
  );
  if (replacedCount > 0) events.emit('recordsPulled');
}

/** Returns no changes while uploads are not allowed. */
function readBatch(database: Database, afterKey?: RecordKey): Promise<PendingChange[]> {
  return database.runTransaction(async (transaction) => {
    if (!(await canUpload(transaction))) return [];
    const pendingEntries = await listPendingSyncMeta(transaction, MAX_PUSH_SIZE, afterKey);
    return encodeChanges(transaction, pendingEntries);
  });
}

/** Reads ahead while `sentBatch` is in flight. */
async function readFollowingBatch(
  database: Database,
  sentBatch: readonly PendingChange[],
): Promise<PendingChange[]> {
  if (sentBatch.length < MAX_PUSH_SIZE) return [];
  await yieldToEventLoop();
  return readBatch(database, sentBatch.at(-1)?.syncMeta);
}

async function encodeChanges(
  transaction: SqlExecutor,
  pendingEntries: readonly SyncMeta[],
): Promise<PendingChange[]> {
  const batch: PendingChange[] = [];
  for (const [type, entries] of group(pendingEntries, (syncMeta) => syncMeta.type)) {
    const ids = entries.map(({ id }) => id);
    const records = await RECORD_TABLES[type].listRowsByIds(transaction, ids);
    const recordById = new Map(records.map((record) => [record.id, record]));
    for (const syncMeta of entries) {
      const record = recordById.get(syncMeta.id);
      const wireRecord = record ? encodeRecord(type, record, syncMeta) : encodeTombstone(syncMeta);
      batch.push({ syncMeta, wireRecord });
    }
  }
  return batch;
}

/** Returns the number of local rows that a superseding record replaced. */
async function applyPushResults(
  transaction: SqlExecutor,
  batch: readonly PendingChange[],
  results: readonly PushResult[],
): Promise<number> {
  const acceptedEntries: SyncMeta[] = [];
  const rejectedEntries: RejectedRecord[] = [];
  const supersedingRecords: VersionedRecord[] = [];
  for (const [index, { syncMeta }] of batch.entries()) {
    const result = results[index];
    if (result?.id !== syncMeta.id) {
      throw new Error(
        `results[${index}].id must be ${syncMeta.id}, received ${String(result?.id)}`,
      );
    }
    if (result.status === 'accepted') acceptedEntries.push(syncMeta);
    if (result.status === 'rejected') rejectedEntries.push({ ...syncMeta, reason: result.reason });
    if (result.status === 'superseded') supersedingRecords.push(decodeRecord(result.record));
  }
  await markRecordsAccepted(transaction, acceptedEntries);
  await markRecordsRejected(transaction, rejectedEntries);
  return applyRemoteRecords(transaction, supersedingRecords);
}
