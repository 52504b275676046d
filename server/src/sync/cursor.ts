import type { AuthenticatedUser } from '../auth/queries.js';
import { ApiError } from '../http/apiError.js';

const INITIAL_CURSOR = '0';

/** Matches `INITIAL_CURSOR` or `<syncEpoch>.<changeSequence>`. */
export const CURSOR_PATTERN = /^(0|[0-9a-f-]{36}\.\d{1,15})$/;

export function formatCursor(syncEpoch: string, changeSequence: number): string {
  return `${syncEpoch}.${changeSequence}`;
}

/** Returns the change sequence in `cursor`. Throws `stale_cursor` if it predates a restore. */
export function parseCursor(cursor: string, user: AuthenticatedUser): number {
  if (cursor === INITIAL_CURSOR) {
    return 0;
  }
  const [syncEpoch, sequenceText] = cursor.split('.');
  const changeSequence = Number(sequenceText);
  if (syncEpoch !== user.syncEpoch || changeSequence > user.changeSequence) {
    throw new ApiError(
      'stale_cursor',
      `since=${cursor} predates a database restore; push every record again and pull from 0`,
    );
  }
  return changeSequence;
}
