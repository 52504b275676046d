import { buildSpot } from '../../../test/builders';
import { getRatingBand, sortByRating, type SpotWithTotals, summarizeSpots } from './spotSummary';

function buildSpotWithTotals(fields: Partial<SpotWithTotals>): SpotWithTotals {
  return { ...buildSpot(), sessionCount: 0, averageRating: null, lastFishedAt: null, ...fields };
}

describe('summarizeSpots', () => {
  it('sorts nearest first when the position is known', () => {
    const spots = [
      buildSpotWithTotals({ name: 'Far', lat: 52, lon: 0 }),
      buildSpotWithTotals({ name: 'Near', lat: 51.001, lon: 0 }),
    ];

    expect(summarizeSpots(spots, { lat: 51, lon: 0 })).toMatchObject([
      { name: 'Near', metresAway: 111 },
      { name: 'Far' },
    ]);
  });

  it('sorts the most recently fished or created first without a position', () => {
    const spots = [
      buildSpotWithTotals({ name: 'Fished long ago', createdAt: 1, lastFishedAt: 2 }),
      buildSpotWithTotals({ name: 'Just added', createdAt: 4 }),
      buildSpotWithTotals({ name: 'Fished lately', createdAt: 0, lastFishedAt: 3 }),
    ];

    const names = summarizeSpots(spots, null).map(({ name }) => name);

    expect(names).toEqual(['Just added', 'Fished lately', 'Fished long ago']);
  });
});

describe('sortByRating', () => {
  it('sorts best first and unrated last', () => {
    const spots = [null, 2, 4.5].map((averageRating) => buildSpotWithTotals({ averageRating }));

    expect(sortByRating(spots).map((spot) => spot.averageRating)).toEqual([4.5, 2, null]);
  });
});

describe('getRatingBand', () => {
  it.each([
    [2.4, 'low'],
    [2.5, 'fair'],
    [3.94, 'fair'],
    [3.96, 'good'],
  ])('puts %d in the %s band', (averageRating, expectedBand) => {
    expect(getRatingBand(averageRating)).toBe(expectedBand);
  });
});
