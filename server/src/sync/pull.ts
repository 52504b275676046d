import type { Pool } from 'pg';

import type { AuthenticatedUser } from '../auth/queries.js';
import { formatCursor, parseCursor } from './cursor.js';
import { listChangedRecords } from './queries.js';
import { MAX_BATCH_SIZE, type PullResponse } from './schemas.js';

export async function pullRecords(
  pool: Pool,
  user: AuthenticatedUser,
  cursor: string,
): Promise<PullResponse> {
  const sinceSequence = parseCursor(cursor, user);
  const rows =
    sinceSequence < user.changeSequence
      ? await listChangedRecords(pool, user.id, sinceSequence, MAX_BATCH_SIZE + 1)
      : [];

  const pageRows = rows.slice(0, MAX_BATCH_SIZE);
  const hasMore = rows.length > MAX_BATCH_SIZE;
  const lastRowSequence = pageRows.at(-1)?.changeSequence ?? sinceSequence;
  // Superseded records leave unused sequences. Skipping them lets the next pull omit its query.
  const nextSequence = hasMore ? lastRowSequence : Math.max(lastRowSequence, user.changeSequence);

  return {
    records: pageRows.map(({ changeSequence, ...record }) => record),
    cursor: formatCursor(user.syncEpoch, nextSequence),
    hasMore,
  };
}
