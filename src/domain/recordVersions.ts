import type { RecordByType, RecordType } from './records';

export type RecordVersion = { version: number; updatedAt: number };

export type RecordKey = { type: RecordType; id: string };

export type SyncMeta = RecordKey & RecordVersion;

/** One version of a record. `record` is null for a tombstone. */
export type VersionedRecord = SyncMeta & { record: RecordByType[RecordType] | null };

/** The conflict rule: the higher version wins, then the later `updatedAt`. */
export function isNewerVersion(candidate: RecordVersion, other: RecordVersion): boolean {
  if (candidate.version !== other.version) return candidate.version > other.version;
  return candidate.updatedAt > other.updatedAt;
}
