import { z } from 'zod';

import { formatIssues } from '../http/validation.js';
import {
  type RecordKey,
  type SyncRecord,
  syncRecordSchema,
  TOMBSTONE_VERSION,
} from './recordSchema.js';
import type { PushResult } from './schemas.js';

/** A valid record, or the result for an invalid one. */
export type BatchEntry = SyncRecord | Extract<PushResult, { status: 'rejected' }>;

const compiledRecordSchema = z.compile(syncRecordSchema);

const rejectedKeySchema = z
  .object({ type: z.string().catch(''), id: z.string().catch('') })
  .catch({ type: '', id: '' });

export function formatKey({ type, id }: RecordKey): string {
  return `${type}:${id}`;
}

export function parseRecord(input: unknown): BatchEntry {
  const { data: record, error } = compiledRecordSchema.safeParse(input);
  if (error) {
    return { ...rejectedKeySchema.parse(input), status: 'rejected', reason: formatIssues(error) };
  }
  return record.deleted ? { ...record, version: TOMBSTONE_VERSION } : record;
}

export function isValidRecord(entry: BatchEntry): entry is SyncRecord {
  return !('status' in entry);
}

/** Keeps the winner among records with the same key. One upsert cannot write a row twice. */
export function removeDuplicates(records: SyncRecord[]): SyncRecord[] {
  const winnersByKey = new Map<string, SyncRecord>();
  for (const record of records) {
    const key = formatKey(record);
    const winner = winnersByKey.get(key);
    if (!winner || isNewer(record, winner)) {
      winnersByKey.set(key, record);
    }
  }
  return [...winnersByKey.values()];
}

function isNewer(record: SyncRecord, other: SyncRecord): boolean {
  if (record.version !== other.version) {
    return record.version > other.version;
  }
  return Date.parse(record.updatedAt) > Date.parse(other.updatedAt);
}
