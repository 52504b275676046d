import { changePeriodUnit, createPeriod, shiftPeriod } from './period';

it.each([
  ['week', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['year', '2026-10-10', '2026-01-01', '2026-12-31'],
] as const)('creates the %s that contains %s', (unit, day, firstDay, lastDay) => {
  expect(createPeriod(unit, day).range).toEqual({ firstDay, lastDay });
});

it.each([
  ['month', '2026-03-31', -1, '2026-02-01'],
  ['month', '2026-01-31', 1, '2026-02-01'],
  ['week', '2026-10-10', -1, '2026-09-28'],
  ['year', '2028-06-01', 1, '2029-01-01'],
] as const)('shifts the %s of %s by %d', (unit, day, direction, expectedDay) => {
  expect(shiftPeriod(createPeriod(unit, day), direction)).toEqual(createPeriod(unit, expectedDay));
});

it('shifts a custom period by its own length', () => {
  const range = { firstDay: '2026-10-02', lastDay: '2026-10-04' };

  const period = shiftPeriod({ unit: 'custom', range }, -1);

  expect(period.range).toEqual({ firstDay: '2026-09-29', lastDay: '2026-10-01' });
});

it('narrows the latest year to the month of the last session', () => {
  const period = changePeriodUnit(createPeriod('year', '2026-01-01'), 'month', '2026-10-09');

  expect(period.range.firstDay).toBe('2026-10-01');
});

it('widens an earlier month to its own year', () => {
  const period = changePeriodUnit(createPeriod('month', '2024-05-01'), 'year', '2026-10-09');

  expect(period.range.firstDay).toBe('2024-01-01');
});
