import type { SyncRecord } from './recordSchema.js';

export function getSessionId({ data }: SyncRecord): string | null {
  return data && 'sessionId' in data ? data.sessionId : null;
}

export function getCatchId({ data }: SyncRecord): string | null {
  return data && 'catchId' in data ? data.catchId : null;
}

/** Returns the distinct ids of the parents of `parentType` that `records` delete or belong to. */
export function listParentIds(records: SyncRecord[], parentType: 'session' | 'catch'): string[] {
  const getParentId = parentType === 'session' ? getSessionId : getCatchId;
  const ids = records.map((record) =>
    record.type === parentType && record.deleted ? record.id : getParentId(record),
  );
  return [...new Set(ids)].filter((id) => id !== null);
}
