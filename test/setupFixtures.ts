import { ROD_COLOURS } from '../src/constants/rodColours';
import type { RodPlan, Session } from '../src/domain/records';
import type { RodDefaults } from '../src/domain/setup/rodDefaults';
import { pickRodSetup } from '../src/domain/setup/rodSetup';
import { DAY_MS, HOUR_MS } from '../src/domain/time';
import type { AccountContext } from '../src/lib/account/accountContext';
import { buildCast, buildCatch, buildRod, buildSession, NOW } from './builders';
import { insertRecords } from './logFixtures';

interface PastSession extends Partial<Session> {
  daysAgo?: number;
  /** In slot order. Each rod makes one cast that lasts `rodHours`, 10 by default. */
  rods?: (Partial<RodPlan> & { rodHours?: number; catchCount?: number })[];
}

const ROD_NAMES = ['Left', 'Middle', 'Right'];

export const ROD_DEFAULTS: RodDefaults = {
  fishingType: 'carp',
  distanceUnit: 'm',
  formatRodName: (rodNumber) => `Rod ${rodNumber}`,
};

/** Inserts an ended session of 24 hours with its rods, casts and catches. */
export async function insertPastSession(
  context: AccountContext,
  { daysAgo = 2, rods = [{}], ...overrides }: PastSession,
) {
  const startedAt = NOW - daysAgo * DAY_MS;
  const session = buildSession({ startedAt, endedAt: startedAt + DAY_MS, ...overrides });
  await insertRecords(context, { session: [session] });

  for (const [slotIndex, { rodHours = 10, catchCount = 0, ...plan }] of rods.entries()) {
    const colour = Object.values(ROD_COLOURS)[slotIndex];
    const rod = buildRod({
      sessionId: session.id,
      slotIndex,
      name: ROD_NAMES[slotIndex],
      colour,
      ...plan,
    });
    const parentIds = { sessionId: session.id, rodId: rod.id };
    const cast = buildCast({
      ...pickRodSetup(rod),
      ...parentIds,
      startedAt,
      endedAt: startedAt + rodHours * HOUR_MS,
    });
    const catches = Array.from({ length: catchCount }, () =>
      buildCatch({ ...parentIds, castId: cast.id, at: startedAt }),
    );
    await insertRecords(context, { rod: [rod], cast: [cast], catch: catches });
  }
  return session;
}
