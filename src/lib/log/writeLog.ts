import type { SqlExecutor } from '../../db/database';
import { deleteRecords, saveRecords } from '../../db/records';
import type { RecordByType, RecordType } from '../../domain/records';
import type { AccountContext } from '../account/accountContext';

/** One transaction on the log. Every record that it changes is queued for sync. */
export interface LogWriter {
  transaction: SqlExecutor;
  now: number;
  createId: () => string;
  saveRecords: <Type extends RecordType>(
    type: Type,
    records: readonly RecordByType[Type][],
  ) => Promise<void>;
  deleteRecords: (type: RecordType, ids: readonly string[]) => Promise<void>;
}

/**
 * Runs `work` in one transaction, then notifies screens, alerts and sync. A use case that needs a
 * subscription starts `work` with `assertFullAccess` or `assertSessionEditable`.
 */
export async function writeLog<Result>(
  { database, services, events }: AccountContext,
  work: (writer: LogWriter) => Promise<Result>,
): Promise<Result> {
  const result = await database.runTransaction((transaction) => {
    const now = services.getCurrentTime();
    return work({
      transaction,
      now,
      createId: services.createId,
      saveRecords: (type, records) => saveRecords(transaction, type, records, now),
      deleteRecords: (type, ids) => deleteRecords(transaction, type, ids, now),
    });
  });
  events.emit('recordsWritten');
  return result;
}
