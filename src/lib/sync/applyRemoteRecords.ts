import { group } from 'd3-array';
import type { SqlExecutor } from '../../db/database';
import { deleteRows } from '../../db/records';
import { RECORD_TABLES } from '../../db/recordTables';
import {
  listSyncMetaByIds,
  upsertRemoteSyncMeta,
  type StoredSyncMeta,
} from '../../db/sync/syncMeta';
import type { RecordByType, RecordType } from '../../domain/records';
import { isNewerVersion, type VersionedRecord } from '../../domain/recordVersions';
import { deleteOrphans } from './deleteOrphans';

/** Writes each of `remoteRecords` that replaces its local row, and returns their number. */
export async function applyRemoteRecords(
  transaction: SqlExecutor,
  remoteRecords: readonly VersionedRecord[],
): Promise<number> {
  const appliedRecords: VersionedRecord[] = [];
  for (const [type, candidates] of group(remoteRecords, (remote) => remote.type)) {
    const winners = await selectWinners(transaction, type, candidates);
    const deletedIds = winners.filter(({ record }) => record === null).map(({ id }) => id);
    await deleteRows(transaction, type, deletedIds);
    await upsertRows(
      transaction,
      type,
      winners.flatMap(({ record }) => record ?? []),
    );
    await upsertRemoteSyncMeta(transaction, winners);
    appliedRecords.push(...winners);
  }
  await deleteOrphans(transaction, appliedRecords);
  return appliedRecords.length;
}

async function selectWinners(
  transaction: SqlExecutor,
  type: RecordType,
  candidates: readonly VersionedRecord[],
): Promise<VersionedRecord[]> {
  const ids = candidates.map(({ id }) => id);
  const localEntries = await listSyncMetaByIds(transaction, type, ids);
  const localEntryById = new Map(localEntries.map((local) => [local.id, local]));
  return candidates.filter((remote) => shouldReplaceLocal(remote, localEntryById.get(remote.id)));
}

/** The server wins a tie. A clean row that ties is the server's record already. */
function shouldReplaceLocal(remote: VersionedRecord, local: StoredSyncMeta | undefined): boolean {
  if (local === undefined) return true;
  return local.dirty === 1 ? !isNewerVersion(local, remote) : isNewerVersion(remote, local);
}

function upsertRows<Type extends RecordType>(
  transaction: SqlExecutor,
  type: Type,
  records: readonly RecordByType[Type][],
): Promise<void> {
  return RECORD_TABLES[type].upsertRows(transaction, records);
}
