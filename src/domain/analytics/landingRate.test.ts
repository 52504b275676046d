import { summarizeLanding } from './landingRate';

it('returns null when there was no bite', () => {
  expect(summarizeLanding({ biteCount: 0, catchCount: 0, lostCount: 0 })).toBeNull();
});

it('counts a bite that was neither landed nor lost as missed', () => {
  const landing = summarizeLanding({ biteCount: 8, catchCount: 5, lostCount: 1 });

  expect(landing?.outcomeCounts).toEqual({ landed: 5, lost: 1, missed: 2 });
});

it('keeps the rate at 1 when catches outnumber bites', () => {
  expect(summarizeLanding({ biteCount: 1, catchCount: 2, lostCount: 0 })?.landingRate).toBe(1);
});
