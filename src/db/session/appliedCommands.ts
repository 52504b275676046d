import type { SqlExecutor } from '../database';

/** Stores `commandId`, and returns false if it was already stored. */
export async function registerCommandId(
  transaction: SqlExecutor,
  commandId: string,
): Promise<boolean> {
  const insertedRows = await transaction.getAll(
    'INSERT OR IGNORE INTO applied_commands (command_id) VALUES (:commandId) RETURNING command_id',
    { commandId },
  );
  return insertedRows.length > 0;
}
