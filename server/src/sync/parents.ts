import type { RecordKey, SyncRecord } from './recordSchema.js';

export function getSessionId({ data }: SyncRecord): string | null {
  return data && 'sessionId' in data ? data.sessionId : null;
}

export function getCatchId({ data }: SyncRecord): string | null {
  return data && 'catchId' in data ? data.catchId : null;
}

/** Returns the distinct sessions and catches that `records` delete or belong to. */
export function listParentKeys(records: SyncRecord[]): RecordKey[] {
  return [
    ...listParentKeysOfType(records, 'session', getSessionId),
    ...listParentKeysOfType(records, 'catch', getCatchId),
  ];
}

function listParentKeysOfType(
  records: SyncRecord[],
  type: 'session' | 'catch',
  getParentId: (record: SyncRecord) => string | null,
): RecordKey[] {
  const ids = records.map((record) =>
    record.type === type && record.deleted ? record.id : getParentId(record),
  );
  return [...new Set(ids)].filter((id) => id !== null).map((id) => ({ type, id }));
}
