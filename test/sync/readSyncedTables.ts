import { RECORD_TABLES } from '../../src/db/recordTables';
import type { AccountContext } from '../../src/lib/account/accountContext';

/** Returns every row that two devices must agree on after a sync, by table name. */
export async function readSyncedTables({ database }: AccountContext) {
  const rowsByTable: Record<string, unknown[]> = {
    sync_meta: await database.getAll('SELECT * FROM sync_meta ORDER BY record_type, record_id'),
  };
  for (const { name } of Object.values(RECORD_TABLES)) {
    rowsByTable[name] = await database.getAll(`SELECT * FROM ${name} ORDER BY id`);
  }
  return rowsByTable;
}
