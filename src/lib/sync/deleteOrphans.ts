import { listChildRecords } from '../../db/cascades';
import type { SqlExecutor } from '../../db/database';
import { deleteRecords } from '../../db/records';
import { listDeletedIds } from '../../db/sync/syncMeta';
import type { VersionedRecord } from '../../domain/recordVersions';

/** The server cascades too. Its tombstones are later than this, so they replace the local ones. */
const ORPHAN_DELETED_AT = 0;

/**
 * Completes the cascades after `remoteRecords` were written: a remote deletion removes local
 * children, and a local deletion removes children that arrive after it.
 */
export async function deleteOrphans(
  transaction: SqlExecutor,
  remoteRecords: readonly VersionedRecord[],
): Promise<void> {
  await cascadeDeletions(transaction, 'session', remoteRecords.map(getSessionId));
  await cascadeDeletions(transaction, 'catch', remoteRecords.map(getCatchId));
}

async function cascadeDeletions(
  transaction: SqlExecutor,
  parentType: 'session' | 'catch',
  parentIds: readonly (string | null)[],
): Promise<void> {
  const distinctIds = [...new Set(parentIds)].filter((id) => id !== null);
  const deletedIds = await listDeletedIds(transaction, parentType, distinctIds);
  if (deletedIds.length === 0) return;
  for (const { type, ids } of await listChildRecords(transaction, parentType, deletedIds)) {
    await deleteRecords(transaction, type, ids, ORPHAN_DELETED_AT);
  }
}

function getSessionId({ type, id, record }: VersionedRecord): string | null {
  if (type === 'session') return id;
  return record !== null && 'sessionId' in record ? record.sessionId : null;
}

function getCatchId({ type, id, record }: VersionedRecord): string | null {
  if (type === 'catch') return id;
  return record !== null && 'catchId' in record ? record.catchId : null;
}
