import type { SqlExecutor } from '../../db/database';
import { findLatestBite } from '../../db/tables/bites';
import { listRecentCasts } from '../../db/tables/casts';
import { canAttachCatch } from '../../domain/biteAttachment';
import { assertInRange, LENGTH_CM_RANGE, WEIGHT_KG_RANGE } from '../../domain/limits';
import type { Bite, Catch, Rod } from '../../domain/records';
import { getUtcOffsetMinutes } from '../../domain/time';
import type { LogWriter } from '../log/writeLog';

export type CatchDetails = Pick<Catch, 'species' | 'weightKg' | 'lengthCm' | 'note'>;

/** Returns an unsaved bite in the rod's latest cast that started at or before `at`. */
export async function createBite(writer: LogWriter, rod: Rod, at: number): Promise<Bite> {
  const [cast] = await listRecentCasts(writer.transaction, rod.id, at);
  return {
    id: writer.createId(),
    sessionId: rod.sessionId,
    rodId: rod.id,
    castId: cast?.id ?? null,
    at,
    utcOffsetMinutes: getUtcOffsetMinutes(at),
    outcome: null,
  };
}

/** Returns the bite that a catch logged at the instant `at` belongs to, if there is one. */
export async function findAttachableBite(
  executor: SqlExecutor,
  rod: Rod,
  at: number,
): Promise<Bite | null> {
  const bite = await findLatestBite(executor, rod, at);
  const recentCasts = await listRecentCasts(executor, rod.id, at);
  const recentCastIds = recentCasts.map(({ id }) => id);
  return bite !== null && canAttachCatch(bite, recentCastIds, at) ? bite : null;
}

/** Saves `bite` as landed, together with a catch that takes its time and cast. */
export async function landBite(
  writer: LogWriter,
  bite: Bite,
  details: CatchDetails,
): Promise<Catch> {
  assertInRange('weightKg', details.weightKg, WEIGHT_KG_RANGE);
  if (details.lengthCm !== null) assertInRange('lengthCm', details.lengthCm, LENGTH_CM_RANGE);

  const catchRecord: Catch = {
    ...details,
    id: writer.createId(),
    sessionId: bite.sessionId,
    rodId: bite.rodId,
    castId: bite.castId,
    biteId: bite.id,
    at: bite.at,
    utcOffsetMinutes: bite.utcOffsetMinutes,
    weatherSnapshotId: writer.createId(),
  };
  await writer.saveRecords('bite', [{ ...bite, outcome: 'landed' }]);
  await writer.saveRecords('catch', [catchRecord]);
  return catchRecord;
}
