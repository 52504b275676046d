import { summarizeBiteDelays } from './biteDelays';

const DELAYS = [
  { minutes: 8, biteCount: 4 },
  { minutes: 17, biteCount: 1 },
  { minutes: 38, biteCount: 3 },
  { minutes: 400, biteCount: 2 },
];

it('returns null when there was no bite', () => {
  expect(summarizeBiteDelays([])).toBeNull();
});

it('finds the delay within which half of the bites came', () => {
  expect(summarizeBiteDelays(DELAYS)?.medianMinutes).toBe(17);
});

it('finds the shortest round timer that covers 80% of the bites', () => {
  expect(summarizeBiteDelays(DELAYS)?.coveringStep).toEqual({ minutes: 45, biteFraction: 0.8 });
});

it('charts six steps that end one after the covering step', () => {
  const chartSteps = summarizeBiteDelays(DELAYS)?.chartSteps;

  expect(chartSteps?.map(({ minutes }) => minutes)).toEqual([10, 15, 20, 30, 45, 60]);
});

it('stops at the longest timer that a rod accepts', () => {
  expect(summarizeBiteDelays([{ minutes: 900, biteCount: 6 }])?.coveringStep.minutes).toBe(600);
});

it('suggests no timer from fewer than five bites', () => {
  expect(summarizeBiteDelays([{ minutes: 8, biteCount: 4 }])?.canSuggestTimer).toBe(false);
});
