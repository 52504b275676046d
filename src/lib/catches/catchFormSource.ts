import { readCatchDraft } from '../../db/catches/catchDrafts';
import { listRecentSpecies } from '../../db/catches/recentSpecies';
import type { SqlExecutor } from '../../db/database';
import { findRecord } from '../../db/records';
import { findLastCatch } from '../../db/tables/catches';
import { listCatchPhotos } from '../../db/tables/photos';
import { listSessionRods } from '../../db/tables/rods';
import {
  isNewEventTarget,
  type CatchDraft,
  type CatchFormTarget,
  type EventTime,
} from '../../domain/catches/catchForm';
import type { Bite, Catch, Photo, Rod, Session } from '../../domain/records';
import type { AccountContext } from '../account/accountContext';
import { findAttachableBite } from './rodEvents';

/** The records that Catch Entry reads when it opens. */
export interface CatchFormSource {
  target: CatchFormTarget;
  /** The time of the target's bite or catch, or else the session's end, or else now. */
  baseTime: EventTime;
  session: Session;
  rods: Rod[];
  initialRodId: string;
  /** The catch that is edited, or null for a new one. */
  catchRecord: Catch | null;
  /** The id that the catch has, or gets when it is saved. */
  catchId: string;
  photos: Photo[];
  /** The bites that a new catch can take its time from: at most one for each rod. */
  attachableBites: Bite[];
  recentSpecies: string[];
  /** The weight of the session's latest catch. */
  lastWeightKg: number | null;
  draft: CatchDraft | null;
}

interface TargetRecords {
  sessionId: string;
  rodId?: string;
  bite?: Bite;
  catchRecord?: Catch;
}

/** Returns null if the target or its session has been deleted. */
export async function findCatchFormSource(
  { database, services }: AccountContext,
  target: CatchFormTarget,
): Promise<CatchFormSource | null> {
  const records = await findTargetRecords(database, target);
  if (records === null) return null;

  const session = await findRecord(database, 'session', records.sessionId);
  const rods = await listSessionRods(database, records.sessionId);
  const initialRodId = records.rodId ?? rods[0]?.id;
  if (session === null || initialRodId === undefined) return null;

  const { bite, catchRecord = null } = records;
  const now = services.getCurrentTime();
  const catchId = catchRecord?.id ?? services.createId();
  const isNewLiveCatch = isNewEventTarget(target) && session.state === 'running';
  return {
    target,
    baseTime: {
      at: catchRecord?.at ?? bite?.at ?? session.endedAt ?? now,
      biteId: bite?.id ?? null,
    },
    session,
    rods,
    initialRodId,
    catchRecord,
    catchId,
    photos: await listCatchPhotos(database, catchId),
    attachableBites: isNewLiveCatch ? await listAttachableBites(database, rods, now) : [],
    recentSpecies: await listRecentSpecies(database),
    lastWeightKg: (await findLastCatch(database, session.id))?.weightKg ?? null,
    draft: await readCatchDraft(database, target.id),
  };
}

async function findTargetRecords(
  executor: SqlExecutor,
  { type, id }: CatchFormTarget,
): Promise<TargetRecords | null> {
  switch (type) {
    case 'session':
      return { sessionId: id };
    case 'rod': {
      const rod = await findRecord(executor, 'rod', id);
      return rod && { sessionId: rod.sessionId, rodId: rod.id };
    }
    case 'bite': {
      const bite = await findRecord(executor, 'bite', id);
      return bite && { sessionId: bite.sessionId, rodId: bite.rodId, bite };
    }
    case 'catch': {
      const record = await findRecord(executor, 'catch', id);
      return record && { sessionId: record.sessionId, rodId: record.rodId, catchRecord: record };
    }
  }
}

async function listAttachableBites(
  executor: SqlExecutor,
  rods: readonly Rod[],
  now: number,
): Promise<Bite[]> {
  const bites = await Promise.all(rods.map((rod) => findAttachableBite(executor, rod, now)));
  return bites.filter((bite) => bite !== null);
}
