import { getMoonPhase, getMoonPhaseName, isBeforeSolarNoon, isSunUp } from './astronomy';

describe('the moon phase', () => {
  it.each([
    ['2024-04-08T18:00Z', 'new'],
    ['2024-04-15T19:00Z', 'firstQuarter'],
    ['2024-04-20T00:00Z', 'waxingGibbous'],
    ['2024-04-23T23:00Z', 'full'],
    ['2024-05-01T11:00Z', 'lastQuarter'],
  ])('at %s is %s', (instant, expectedName) => {
    expect(getMoonPhaseName(getMoonPhase(Date.parse(instant)))).toBe(expectedName);
  });
});

describe('isSunUp at midnight in June', () => {
  const midnight = Date.parse('2026-06-21T00:00Z');

  it('is false at 51.7° N', () => {
    expect(isSunUp(midnight, { lat: 51.7, lon: 0 })).toBe(false);
  });

  it('is true at 69.6° N', () => {
    expect(isSunUp(midnight, { lat: 69.6, lon: 0 })).toBe(true);
  });
});

describe('isBeforeSolarNoon in the southern hemisphere', () => {
  it.each([
    { time: '06:00', expected: true },
    { time: '18:00', expected: false },
  ])('is $expected at $time', ({ time, expected }) => {
    const at = Date.parse(`2026-10-10T${time}Z`);

    expect(isBeforeSolarNoon(at, { lat: -34, lon: 0 })).toBe(expected);
  });
});
