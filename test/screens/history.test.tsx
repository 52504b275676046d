import { screen } from 'expo-router/testing-library';
import { HOUR_MS } from '../../src/domain/time';
import type { AccountContext } from '../../src/lib/account/accountContext';
import { buildCatch, buildSession, buildSpot } from '../builders';
import { createTestApp } from '../createTestApp';
import type { TestServices } from '../createTestServices';
import { insertRecords } from '../logFixtures';
import { confirmPicker, pressButton, pressRadio } from '../screenActions';

async function insertSession(context: AccountContext, spotName: string, day: string) {
  const spot = buildSpot({ name: spotName });
  const startedAt = Date.parse(`${day}T18:00Z`);
  const session = buildSession({ spotId: spot.id, startedAt, endedAt: startedAt + 4 * HOUR_MS });
  const catches = [buildCatch({ sessionId: session.id, weightKg: 10 })];
  await insertRecords(context, { spot: [spot], session: [session], catch: catches });
}

function listSessionDays() {
  return screen.getAllByText(/ · 4 h$/).map((text) => text.children.join('').split(' · ')[0]);
}

it('shows the empty state when the log has no session', async () => {
  const { launchApp } = await createTestApp();

  await launchApp('/history');

  expect(screen.getByText('No sessions match')).toBeOnTheScreen();
});

describe('with sessions in two years', () => {
  let services: TestServices;

  beforeEach(async () => {
    const app = await createTestApp();
    services = app.services;
    await insertSession(app.context, 'Mill Pool', '2026-10-08');
    await insertSession(app.context, 'North Bank', '2026-10-02');
    await insertSession(app.context, 'Weir Meadow', '2025-09-13');
    await app.launchApp('/history');
  });

  it('totals the catches of a month', () => {
    expect(screen.getByText('2 fish · 20.0 kg')).toBeOnTheScreen();
  });

  it('names the year of a month only if it is not the current one', () => {
    expect(screen.getByRole('heading', { name: 'October' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'September 2025' })).toBeOnTheScreen();
  });

  it('filters by spot', async () => {
    await pressButton('Spot: All spots');
    await pressRadio(/North Bank/);

    expect(listSessionDays()).toEqual(['Fri 2 Oct']);
  });

  it('filters by a preset period', async () => {
    await pressButton('Dates: All time');
    await pressRadio('Last year');

    expect(listSessionDays()).toEqual(['Sat 13 Sep']);
  });

  it('filters by a range from the date picker, including its last day', async () => {
    await pressButton('Dates: All time');
    await pressButton(/^To/);
    await confirmPicker(services, '2026-10-02T00:00');
    await pressButton('Show these dates');

    expect(listSessionDays()).toEqual(['Fri 2 Oct']);
  });

  describe('when the filters match nothing', () => {
    beforeEach(async () => {
      await pressButton('Spot: All spots');
      await pressRadio(/Weir Meadow/);
      await pressButton('Dates: All time');
      await pressRadio('This year');
    });

    it('shows "No sessions match"', () => {
      expect(screen.getByText('No sessions match')).toBeOnTheScreen();
    });

    it('lists every session again after Clear filters', async () => {
      await pressButton('Clear filters');

      expect(listSessionDays()).toHaveLength(3);
    });
  });
});
