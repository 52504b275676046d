/** These queries run on Home or after every write, so their cost must not grow with the log. */
import { createTestContext } from '../../test/createTestContext';
import type { SqlExecutor, SqlParameters } from './database';
import { listSpotsWithLastVisit } from './spots/spotSummaries';
import { findNextUploadId, listOrphanedFileIds } from './sync/photoFiles';
import { findLastEndedSession } from './tables/sessions';
import { listPendingCatches } from './weather/pendingWeather';

/** Returns the steps of the query plan that scan a table or an index. */
async function listScans(runQuery: (executor: SqlExecutor) => Promise<unknown>) {
  const { database } = await createTestContext();
  const steps: { detail: string }[] = [];
  async function explainQuery(sql: string, parameters?: SqlParameters) {
    steps.push(
      ...(await database.getAll<{ detail: string }>(`EXPLAIN QUERY PLAN ${sql}`, parameters)),
    );
  }

  await runQuery({
    ...database,
    getAll: (sql, parameters) => explainQuery(sql, parameters).then(() => []),
    getFirst: (sql, parameters) => explainQuery(sql, parameters).then(() => null),
  });
  return steps.map(({ detail }) => detail).filter((detail) => detail.startsWith('SCAN'));
}

it('takes the last ended session from the end of an index', async () => {
  expect(await listScans(findLastEndedSession)).toEqual([
    'SCAN sessions USING INDEX ended_sessions',
  ]);
});

it('scans no table for the next photo upload', async () => {
  expect(await listScans(findNextUploadId)).toEqual([]);
});

it('scans no table for orphaned photo files', async () => {
  expect(await listScans(listOrphanedFileIds)).toEqual([]);
});

it('scans only spots for the last visits', async () => {
  expect(await listScans(listSpotsWithLastVisit)).toEqual(['SCAN spots']);
});

it('scans only the queue for pending weather', async () => {
  const scans = await listScans((executor) =>
    listPendingCatches(executor, { shouldIncludeSynced: true, limit: 1 }),
  );

  expect(scans).toEqual(['SCAN pending_weather']);
});
