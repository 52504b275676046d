import { createApiClient, setBearerToken } from '../../src/api/client';
import { pushRecords } from '../../src/api/sync';
import type { RecordType } from '../../src/domain/records';
import type { Credentials } from '../../src/lib/auth/credentials';
import { encodeRecord } from '../../src/lib/sync/wireRecords';
import type { RecordsByType } from '../../test/logFixtures';

/** Stores records on the server, as another device of the account would. */
export async function pushTestRecords(
  apiUrl: string,
  { token }: Credentials,
  recordsByType: RecordsByType,
): Promise<void> {
  const api = createApiClient(apiUrl);
  setBearerToken(api, token);
  const wireRecords = Object.entries(recordsByType).flatMap(([type, records]) =>
    records.map((record) =>
      encodeRecord(type as RecordType, record, { version: 1, updatedAt: Date.now() }),
    ),
  );
  await pushRecords(api, wireRecords);
}
