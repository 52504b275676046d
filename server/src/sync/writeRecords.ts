import type { PoolClient } from 'pg';

import { lockUser } from '../account/queries.js';
import { getPhotoPath } from '../photos/photoFiles.js';
import { insertPendingDeletions } from '../photos/queries.js';
import { formatKey } from './batch.js';
import { listParentIds } from './parents.js';
import { listChildKeys, listDeletedIds, updateChangeSequence, upsertRecords } from './queries.js';
import { type SyncRecord, TOMBSTONE_VERSION } from './recordSchema.js';

interface WriteOutcome {
  /** The records that are now stored as sent. */
  acceptedRecords: Set<SyncRecord>;
  hasDeletedPhotos: boolean;
}

/**
 * Writes `records`, whose keys must be distinct, and cascades deletions. Change sequences are
 * assigned under the user's row lock, so they commit in ascending order and a concurrent pull cannot
 * pass a row that is still uncommitted.
 */
export async function writeRecords(
  client: PoolClient,
  userId: string,
  records: SyncRecord[],
): Promise<WriteOutcome> {
  const { changeSequence } = await lockUser(client, userId);
  const writtenKeys = await upsertRecords(client, userId, records, changeSequence);
  const orphanTombstones = await buildOrphanTombstones(client, userId, records);
  await upsertRecords(client, userId, orphanTombstones, changeSequence + records.length);
  const changes = [...records, ...orphanTombstones];
  await updateChangeSequence(client, userId, changeSequence + changes.length);

  const deletedPhotoPaths = changes
    .filter((record) => record.type === 'photo' && record.deleted)
    .map((photo) => getPhotoPath(userId, photo.id));
  await insertPendingDeletions(client, deletedPhotoPaths);

  const acceptedKeys = new Set(writtenKeys.map(formatKey));
  for (const tombstone of orphanTombstones) {
    acceptedKeys.delete(formatKey(tombstone));
  }
  return {
    acceptedRecords: new Set(records.filter((record) => acceptedKeys.has(formatKey(record)))),
    hasDeletedPhotos: deletedPhotoPaths.length > 0,
  };
}

/** Covers the children of parents that `records` delete, and children that follow their deletion. */
async function buildOrphanTombstones(
  client: PoolClient,
  userId: string,
  records: SyncRecord[],
): Promise<SyncRecord[]> {
  const sessionIds = listParentIds(records, 'session');
  const catchIds = listParentIds(records, 'catch');
  const deletedSessionIds = await listDeletedIds(client, userId, 'session', sessionIds);
  const deletedCatchIds = await listDeletedIds(client, userId, 'catch', catchIds);
  const orphanKeys = await listChildKeys(client, userId, deletedSessionIds, deletedCatchIds);

  const updatedAt = new Date().toISOString();
  return orphanKeys.map((key) => ({
    ...key,
    version: TOMBSTONE_VERSION,
    updatedAt,
    deleted: true,
    data: null,
  }));
}
