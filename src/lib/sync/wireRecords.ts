import { z } from 'zod';
import type { WireRecord } from '../../api/sync';
import type { RecordByType, RecordType } from '../../domain/records';
import type { RecordVersion, SyncMeta, VersionedRecord } from '../../domain/recordVersions';
import { instantCodec, RECORD_CODECS } from './recordCodecs';

/** The server sent a record with a type, field or value that this app version does not know. */
export class UnsupportedRecordError extends Error {
  constructor({ type, id }: WireRecord, reason: string) {
    super(`Record ${id} of type ${type} is not supported: ${reason}`);
    this.name = 'UnsupportedRecordError';
  }
}

export function encodeRecord<Type extends RecordType>(
  type: Type,
  record: RecordByType[Type],
  { version, updatedAt }: RecordVersion,
): WireRecord {
  const codec: z.ZodType<RecordByType[Type], { id: string }> = RECORD_CODECS[type];
  const { id, ...data } = codec.encode(record);
  // TypeScript cannot relate `type` to `data`. The type of RECORD_CODECS checks each pair.
  return {
    type,
    id,
    version,
    updatedAt: instantCodec.encode(updatedAt),
    deleted: false,
    data,
  } as WireRecord;
}

export function encodeTombstone({ type, id, version, updatedAt }: SyncMeta): WireRecord {
  return {
    type,
    id,
    version,
    updatedAt: instantCodec.encode(updatedAt),
    deleted: true,
    data: null,
  };
}

export function decodeRecord(wireRecord: WireRecord): VersionedRecord {
  const { type, id, version, data } = wireRecord;
  if (!Object.hasOwn(RECORD_CODECS, type)) {
    throw new UnsupportedRecordError(wireRecord, 'unknown type');
  }
  const updatedAt = instantCodec.decode(wireRecord.updatedAt);
  if (data === null) return { type, id, version, updatedAt, record: null };

  const result = RECORD_CODECS[type].safeParse({ id, ...data });
  if (!result.success) throw new UnsupportedRecordError(wireRecord, z.prettifyError(result.error));
  return { type, id, version, updatedAt, record: result.data };
}
