import type { PoolClient } from 'pg';

import { runInTransaction } from '../database/pool.js';
import type { Dependencies } from '../dependencies.js';
import { deletePendingFiles } from '../photos/fileDeletions.js';
import {
  type BatchEntry,
  formatKey,
  isValidRecord,
  parseRecord,
  removeDuplicates,
} from './batch.js';
import { listRecordsByKey } from './queries.js';
import type { SyncRecord } from './recordSchema.js';
import type { PushResponse, PushResult } from './schemas.js';
import { writeRecords } from './writeRecords.js';

export async function pushRecords(
  dependencies: Dependencies,
  userId: string,
  inputs: unknown[],
): Promise<PushResponse> {
  const { pool } = dependencies;
  const entries = inputs.map(parseRecord);
  const records = removeDuplicates(entries.filter(isValidRecord));

  const { results, hasDeletedPhotos } = await runInTransaction(pool, async (client) => {
    const outcome = await writeRecords(client, userId, records);
    return {
      results: await buildResults(client, userId, entries, outcome.acceptedRecords),
      hasDeletedPhotos: outcome.hasDeletedPhotos,
    };
  });
  if (hasDeletedPhotos) {
    await deletePendingFiles(dependencies);
  }
  return { results };
}

async function buildResults(
  client: PoolClient,
  userId: string,
  entries: BatchEntry[],
  acceptedRecords: Set<SyncRecord>,
): Promise<PushResult[]> {
  const losers = entries.filter(isValidRecord).filter((record) => !acceptedRecords.has(record));
  const winners = await listRecordsByKey(client, userId, losers);
  const winnersByKey = new Map(winners.map((record) => [formatKey(record), record]));

  return entries.map((entry) => {
    if (!isValidRecord(entry)) {
      return entry;
    }
    const { type, id } = entry;
    if (acceptedRecords.has(entry)) {
      return { type, id, status: 'accepted' };
    }
    const record = winnersByKey.get(formatKey(entry));
    if (!record) {
      throw new Error(`Record ${formatKey(entry)} was neither written nor already stored`);
    }
    return { type, id, status: 'superseded', record };
  });
}
