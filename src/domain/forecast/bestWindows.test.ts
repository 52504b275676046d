import { buildScoredHours, MIDNIGHT } from '../../../test/weather/weatherBuilders';
import { HOUR_MS } from '../time';
import { findBestWindows } from './bestWindows';

/** Returns each window as its start and end, in hours since midnight. */
function findWindowHours(scores: number[]) {
  return findBestWindows(buildScoredHours(scores)).map(({ start, end }) =>
    [start, end].map(({ at }) => (at - MIDNIGHT) / HOUR_MS),
  );
}

it('returns each run of Good hours', () => {
  expect(findWindowHours([65, 70, 85, 65, 70])).toEqual([
    [1, 3],
    [4, 5],
  ]);
});

it('keeps a run of 5 hours whole', () => {
  expect(findWindowHours([70, 70, 95, 70, 70])).toEqual([[0, 5]]);
});

it('shortens a run of 6 hours to its best 3', () => {
  expect(findWindowHours([95, 70, 70, 85, 85, 85])).toEqual([[3, 6]]);
});

it('takes the earliest 3 hours on a tie', () => {
  expect(findWindowHours([75, 75, 75, 75, 75, 75])).toEqual([[0, 3]]);
});

it('returns no window when no hour is Good', () => {
  expect(findWindowHours([30, 65])).toEqual([]);
});

it('names the peak hour of a window', () => {
  const hours = buildScoredHours([70, 95, 85]);

  expect(findBestWindows(hours)[0].peakHour).toBe(hours[1]);
});
