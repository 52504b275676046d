import { buildCast } from '../../../test/builders';
import { groupCastsBySetup, mergeCastSpans } from './rodActivity';
import type { CountedCast } from './sessionDetail';

function buildCountedCast(overrides: Partial<CountedCast>): CountedCast {
  return { ...buildCast({ startedAt: 0 }), countedUntil: 0, ...overrides };
}

it('merges only the casts whose gap is at most maxGapMs', () => {
  const casts = [
    buildCountedCast({ startedAt: 0, countedUntil: 100 }),
    buildCountedCast({ startedAt: 110, countedUntil: 200 }),
    buildCountedCast({ startedAt: 211, countedUntil: 300 }),
  ];

  expect(mergeCastSpans(casts, 10)).toEqual([
    { startAt: 0, endAt: 200 },
    { startAt: 211, endAt: 300 },
  ]);
});

it('starts a group of casts at each change of setup', () => {
  const casts = ['Worm', 'Worm', 'Corn', 'Worm'].map((hookBait) => buildCountedCast({ hookBait }));

  const groupSizes = groupCastsBySetup(casts).map((group) => group.casts.length);

  expect(groupSizes).toEqual([2, 1, 1]);
});
