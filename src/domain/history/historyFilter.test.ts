import { NOW } from '../../../test/builders';
import { getHistoryRange } from './historyFilter';

it.each([
  ['last7Days', '2026-10-04', '2026-10-10'],
  ['last30Days', '2026-09-11', '2026-10-10'],
  ['thisYear', '2026-01-01', '2026-12-31'],
  ['lastYear', '2025-01-01', '2025-12-31'],
] as const)('resolves %s to the days from %s to %s', (preset, firstDay, lastDay) => {
  expect(getHistoryRange(preset, NOW)).toEqual({ firstDay, lastDay });
});

it('resolves allTime to no range', () => {
  expect(getHistoryRange('allTime', NOW)).toBeNull();
});
