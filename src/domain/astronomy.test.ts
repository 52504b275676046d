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

describe('the sun', () => {
  it.each([
    [51.7, false],
    [69.6, true],
  ])('at midnight in June at %d° N is up: %s', (lat, expected) => {
    expect(isSunUp(Date.parse('2026-06-21T00:00Z'), { lat, lon: 0 })).toBe(expected);
  });

  it.each([
    ['06:00', true],
    ['18:00', false],
  ])('at %s in the southern hemisphere is before noon: %s', (time, expected) => {
    const at = Date.parse(`2026-10-10T${time}Z`);

    expect(isBeforeSolarNoon(at, { lat: -34, lon: 0 })).toBe(expected);
  });
});
