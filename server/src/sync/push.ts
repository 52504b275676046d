import type { PoolClient } from 'pg';

import { lockUser } from '../account/queries.js';
import { runInTransaction } from '../database/pool.js';
import type { Dependencies } from '../dependencies.js';
import { deletePendingFiles } from '../photos/fileDeletions.js';
import { getPhotoPath } from '../photos/photoFiles.js';
import { insertPendingDeletions } from '../photos/queries.js';
import { formatKey, isValidRecord, parseRecord, removeDuplicates } from './batch.js';
import { listParentKeys } from './parents.js';
import { deleteOrphans, listRecordsByKey, updateChangeSequence, upsertRecords } from './queries.js';
import type { SyncRecord } from './recordSchema.js';
import type { PushResponse, PushResult } from './schemas.js';

interface WriteOutcome {
  acceptedRecords: Set<SyncRecord>;
  deletedPhotoPaths: string[];
}

export async function pushRecords(
  dependencies: Dependencies,
  userId: string,
  inputs: unknown[],
): Promise<PushResponse> {
  const entries = inputs.map(parseRecord);
  const records = entries.filter(isValidRecord);

  const { winners, hasDeletedPhotos } = await runInTransaction(
    dependencies.pool,
    async (client) => {
      const { acceptedRecords, deletedPhotoPaths } = await writeRecords(
        client,
        userId,
        removeDuplicates(records),
      );
      await insertPendingDeletions(client, deletedPhotoPaths);
      const supersededRecords = records.filter((record) => !acceptedRecords.has(record));
      return {
        winners: await findWinners(client, userId, supersededRecords),
        hasDeletedPhotos: deletedPhotoPaths.length > 0,
      };
    },
  );
  if (hasDeletedPhotos) {
    await deletePendingFiles(dependencies);
  }

  const results = entries.map((entry) =>
    isValidRecord(entry) ? buildResult(entry, winners.get(entry)) : entry,
  );
  return { results };
}

/**
 * Assigns change sequences under the user's row lock, so they commit in ascending order and a
 * concurrent pull cannot pass a row that is still uncommitted.
 */
async function writeRecords(
  client: PoolClient,
  userId: string,
  records: SyncRecord[],
): Promise<WriteOutcome> {
  const { changeSequence } = await lockUser(client, userId);
  const upserts = await upsertRecords(client, userId, records, changeSequence);
  const sequenceAfterUpserts = changeSequence + records.length;
  const orphans = await deleteOrphans(
    client,
    userId,
    listParentKeys(records),
    sequenceAfterUpserts,
  );
  await updateChangeSequence(client, userId, sequenceAfterUpserts + orphans.length);

  const acceptedKeys = new Set(upserts.map(formatKey));
  for (const orphan of orphans) {
    acceptedKeys.delete(formatKey(orphan));
  }
  return {
    acceptedRecords: new Set(records.filter((record) => acceptedKeys.has(formatKey(record)))),
    deletedPhotoPaths: [...upserts, ...orphans]
      .filter((change) => change.type === 'photo' && change.deleted)
      .map((change) => getPhotoPath(userId, change.id)),
  };
}

/** Maps each of `supersededRecords` to the stored record with the same key. */
async function findWinners(
  client: PoolClient,
  userId: string,
  supersededRecords: SyncRecord[],
): Promise<Map<SyncRecord, SyncRecord | undefined>> {
  const storedRecords = await listRecordsByKey(client, userId, supersededRecords);
  const storedByKey = new Map(storedRecords.map((record) => [formatKey(record), record]));
  return new Map(supersededRecords.map((record) => [record, storedByKey.get(formatKey(record))]));
}

function buildResult({ type, id }: SyncRecord, winner: SyncRecord | undefined): PushResult {
  return winner
    ? { type, id, status: 'superseded', record: winner }
    : { type, id, status: 'accepted' };
}
