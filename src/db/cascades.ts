import type { RecordType } from '../domain/records';
import type { SqlExecutor } from './database';
import { RECORD_TABLES } from './recordTables';

interface Cascade {
  parentIdColumn: string;
  childTypes: RecordType[];
}

interface RecordGroup {
  type: RecordType;
  ids: readonly string[];
}

const CASCADES: Partial<Record<RecordType, Cascade>> = {
  session: {
    parentIdColumn: 'session_id',
    childTypes: ['rod', 'marker', 'cast', 'bite', 'catch', 'photo', 'weatherSnapshot'],
  },
  catch: { parentIdColumn: 'catch_id', childTypes: ['photo', 'weatherSnapshot'] },
};

/** Returns the records that the deletion of `parentIds` cascades to. */
export async function listChildRecords(
  executor: SqlExecutor,
  parentType: RecordType,
  parentIds: readonly string[],
): Promise<RecordGroup[]> {
  const cascade = CASCADES[parentType];
  if (cascade === undefined) return [];

  const groups: RecordGroup[] = [];
  for (const type of cascade.childTypes) {
    const rows = await executor.getAll<{ id: string }>(
      `SELECT id FROM ${RECORD_TABLES[type].name}
       WHERE ${cascade.parentIdColumn} IN (SELECT value FROM json_each(:parentIds))`,
      { parentIds: JSON.stringify(parentIds) },
    );
    if (rows.length > 0) groups.push({ type, ids: rows.map(({ id }) => id) });
  }
  return groups;
}
