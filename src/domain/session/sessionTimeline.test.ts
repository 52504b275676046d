import { buildBite, buildCatch, NOW } from '../../../test/builders';
import { MINUTE_MS } from '../time';
import { buildTimeline } from './sessionTimeline';

function listItemTypes(events: Partial<Parameters<typeof buildTimeline>[0]>) {
  const noEvents = {
    rods: [],
    casts: [],
    bites: [],
    catches: [],
    photos: [],
    weatherSnapshots: [],
    spot: null,
  };
  return buildTimeline({ ...noEvents, ...events }).map(({ type }) => type);
}

it('interleaves bites and catches by time', () => {
  const bites = [buildBite({ at: NOW }), buildBite({ at: NOW + 2 * MINUTE_MS })];
  const catches = [buildCatch({ at: NOW + MINUTE_MS })];

  expect(listItemTypes({ bites, catches })).toEqual(['day', 'bite', 'catch', 'bite']);
});

it('omits the bite of a catch', () => {
  const bite = buildBite({ outcome: 'landed' });
  const catches = [buildCatch({ biteId: bite.id })];

  expect(listItemTypes({ bites: [bite], catches })).toEqual(['day', 'catch']);
});

it('starts a day at local midnight, not at UTC midnight', () => {
  const bites = [
    buildBite({ at: Date.parse('2026-10-03T23:59+02:00'), utcOffsetMinutes: 120 }),
    buildBite({ at: Date.parse('2026-10-04T00:00+02:00'), utcOffsetMinutes: 120 }),
  ];

  expect(listItemTypes({ bites })).toEqual(['day', 'bite', 'day', 'bite']);
});
