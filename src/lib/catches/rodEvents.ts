import type { SqlExecutor } from '../../db/database';
import { findLatestBite } from '../../db/tables/bites';
import { findCastAtTime, listRecentCasts } from '../../db/tables/casts';
import { listSessionCatches } from '../../db/tables/catches';
import { canAttachCatch } from '../../domain/catches/biteAttachment';
import type { CatchDetails } from '../../domain/catches/catchForm';
import { RuleError } from '../../domain/errors';
import { assertInRange, isInRange, LENGTH_CM_RANGE, WEIGHT_KG_RANGE } from '../../domain/limits';
import type { Bite, Catch, Rod, RodEvent, Session } from '../../domain/records';
import { getEventTimeRange, getLocalUtcOffsetMinutes } from '../../domain/session/sessionTimes';
import { getUtcOffsetMinutes } from '../../domain/time';
import type { LogWriter } from '../log/writeLog';

/** The fields of a bite or a catch that follow from its rod and its time. */
type RodEventFields = Omit<RodEvent, 'id'>;

/** Returns an unsaved bite in the rod's latest cast that started at or before `at`. */
export async function createBite(writer: LogWriter, rod: Rod, at: number): Promise<Bite> {
  const cast = await findCastAtTime(writer.transaction, rod.id, at);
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

/** Throws if `at` is outside the session, and finds the rod's cast at that time. */
export async function resolveRodEventFields(
  writer: LogWriter,
  session: Session,
  { rodId, at }: Pick<RodEvent, 'rodId' | 'at'>,
): Promise<RodEventFields> {
  const range = getEventTimeRange(session, writer.now);
  if (!isInRange(at, range)) {
    throw new RuleError(
      'timeOutsideSession',
      `at must be between ${range.min} and ${range.max}, received ${at}`,
    );
  }
  const cast = await findCastAtTime(writer.transaction, rodId, at);
  return {
    sessionId: session.id,
    rodId,
    castId: cast?.id ?? null,
    at,
    utcOffsetMinutes: getLocalUtcOffsetMinutes(session, at),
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
  if (bite === null || !canAttachCatch(bite, recentCastIds, at)) return null;
  return (await hasCatch(executor, bite)) ? null : bite;
}

/** Saves `bite` as landed, together with a catch that takes its time and cast. */
export async function landBite(
  writer: LogWriter,
  bite: Bite,
  details: CatchDetails,
  catchId = writer.createId(),
): Promise<Catch> {
  assertCatchDetails(details);

  const catchRecord: Catch = {
    ...details,
    id: catchId,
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

export function assertCatchDetails({ weightKg, lengthCm }: CatchDetails): void {
  assertInRange('weightKg', weightKg, WEIGHT_KG_RANGE);
  if (lengthCm !== null) assertInRange('lengthCm', lengthCm, LENGTH_CM_RANGE);
}

/** Reads the catches, because a sync conflict can leave `outcome` inconsistent with them. */
export async function hasCatch(executor: SqlExecutor, bite: Bite): Promise<boolean> {
  const catches = await listSessionCatches(executor, bite.sessionId);
  return catches.some(({ biteId }) => biteId === bite.id);
}
