import { rankSectors, type SectorTotals } from './sectors';

function buildTotals(name: string | null, averageRating: number): SectorTotals {
  return { name, averageRating, sessionCount: 1, catchCount: 0, rodHours: 10 };
}

it('lists a sector that has not been fished after the rated ones', () => {
  const sectors = rankSectors(['Island', 'Peg 4'], [buildTotals('Peg 4', 2)]);

  expect(sectors).toMatchObject([{ name: 'Peg 4' }, { name: 'Island', sessionCount: 0 }]);
});

it("uses the spot's spelling of a sector", () => {
  expect(rankSectors(['Peg 4'], [buildTotals('PEG 4', 2)])).toEqual([buildTotals('Peg 4', 2)]);
});

it('keeps a fished sector that has been removed from the spot', () => {
  expect(rankSectors([], [buildTotals('Peg 4', 2)])).toHaveLength(1);
});
