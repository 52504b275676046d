import { pickRodSetup } from '../src/domain/setup/rodSetup';
import { buildCast, buildRod, buildSession, buildSpot } from '../test/builders';
import { expect, test } from './support/fixtures';

test('acceptance 6: Apply fills in the rods at a spot with two ended sessions', async ({
  page,
  openWithRecords,
}) => {
  const spot = buildSpot();
  const sessions = [buildSession({ spotId: spot.id }), buildSession({ spotId: spot.id })];
  const rods = sessions.map(({ id }) =>
    buildRod({ sessionId: id, rig: 'Chod', hookBait: 'Wafter', timerMinutes: 45, distance: 72 }),
  );
  const casts = rods.map((rod) =>
    buildCast({ ...pickRodSetup(rod), sessionId: rod.sessionId, rodId: rod.id }),
  );
  await openWithRecords({
    spot: [spot],
    session: sessions,
    rod: rods,
    cast: casts,
  });

  await page.getByRole('button', { name: 'New session' }).click();
  await page.getByRole('button', { name: 'Apply' }).click();

  await expect(page.getByRole('button', { name: 'Chod · Wafter · 72 m' })).toContainText('45 min');
});
