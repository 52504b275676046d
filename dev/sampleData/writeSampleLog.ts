import type { Database } from '../../src/db/database';
import { saveRecords } from '../../src/db/records';
import type { SampleLog } from './generateSampleLog';
import { listRecordGroups } from './listRecordGroups';

/** Writes `log` as local changes that have not been pushed. Its photos have no files. */
export function writeSampleLog(database: Database, log: SampleLog): Promise<void> {
  const now = Date.now();
  return database.runTransaction(async (transaction) => {
    await saveRecords(transaction, 'spot', log.spots, now);
    for (const sampleSession of log.sessions) {
      for (const { type, records } of listRecordGroups(sampleSession)) {
        await saveRecords(transaction, type, records, now);
      }
    }
  });
}
