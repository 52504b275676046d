import { range } from 'd3-array';

/**
 * Calls `readBatch` for each run of `batchSize` ids, one call after another. Between two batches,
 * the screen can render and a rod command can use the database.
 */
export async function readInBatches<Result>(
  ids: readonly string[],
  batchSize: number,
  readBatch: (batchIds: readonly string[]) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const startIndex of range(0, ids.length, batchSize)) {
    results.push(await readBatch(ids.slice(startIndex, startIndex + batchSize)));
  }
  return results;
}
