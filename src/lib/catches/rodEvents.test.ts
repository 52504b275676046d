import { insertBite } from '../../../test/catchFixtures';
import { createRunningSession, FIVE_MINUTES_LATER } from '../../../test/createRunningSession';
import type { BiteOutcome } from '../../domain/records';
import { MINUTE_MS } from '../../domain/time';
import { findAttachableBite } from './rodEvents';

interface BiteHistory {
  outcome?: BiteOutcome | null;
  ageMinutes?: number;
  recastCount?: number;
}

async function isAttachable({ outcome = null, ageMinutes = 10, recastCount = 0 }: BiteHistory) {
  const { context, rod, sendCommand } = await createRunningSession();
  const bite = await insertBite(context, { rodId: rod.id, at: FIVE_MINUTES_LATER, outcome });
  for (let recastIndex = 0; recastIndex < recastCount; recastIndex++) {
    context.clock.now += MINUTE_MS;
    await sendCommand('recast');
  }
  const now = bite.at + ageMinutes * MINUTE_MS;
  return (await findAttachableBite(context.database, rod, now)) !== null;
}

describe('findAttachableBite', () => {
  it.each<BiteHistory>([{ ageMinutes: 59 }, { recastCount: 1 }])(
    'finds a bite with %o',
    async (history) => {
      expect(await isAttachable(history)).toBe(true);
    },
  );

  it.each<BiteHistory>([{ ageMinutes: 60 }, { recastCount: 2 }, { outcome: 'missed' }])(
    'ignores a bite with %o',
    async (history) => {
      expect(await isAttachable(history)).toBe(false);
    },
  );
});
