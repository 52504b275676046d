import { pushRecordGroups } from '../../dev/sampleData/pushRecordGroups';
import { createApiClient, setBearerToken } from '../../src/api/client';
import type { RecordType } from '../../src/domain/records';
import type { Credentials } from '../../src/lib/auth/credentials';
import type { RecordsByType } from '../../test/logFixtures';

/** Stores records on the server, as another device of the account would. */
export async function pushTestRecords(
  apiUrl: string,
  { token }: Credentials,
  recordsByType: RecordsByType,
): Promise<void> {
  const api = createApiClient(apiUrl);
  setBearerToken(api, token);
  const groups = Object.entries(recordsByType).map(([type, records]) => ({
    type: type as RecordType,
    records,
  }));
  await pushRecordGroups(api, groups);
}
