import type { ApiClient } from '../../src/api/client';
import { MAX_PUSH_SIZE, pushRecords } from '../../src/api/sync';
import { encodeRecord } from '../../src/lib/sync/wireRecords';
import type { RecordGroup } from './listRecordGroups';

/** Pushes `groups` as new records, and throws unless the server accepts every one. */
export async function pushRecordGroups(api: ApiClient, groups: RecordGroup[]): Promise<void> {
  const firstVersion = { version: 1, updatedAt: Date.now() };
  const wireRecords = groups.flatMap(({ type, records }) =>
    records.map((record) => encodeRecord(type, record, firstVersion)),
  );

  for (let offset = 0; offset < wireRecords.length; offset += MAX_PUSH_SIZE) {
    const results = await pushRecords(api, wireRecords.slice(offset, offset + MAX_PUSH_SIZE));
    const failure = results.find(({ status }) => status !== 'accepted');
    if (failure) throw new Error(`A record was not accepted: ${JSON.stringify(failure)}`);
  }
}
