import {
  convertKgToPoundsOunces,
  convertPoundsOuncesToKg,
  getDisplayDistance,
  parseDecimal,
} from './units';

describe('parseDecimal', () => {
  it.each([
    ['3.5', 3.5],
    ['3,5', 3.5],
    ['  12,40 ', 12.4],
    [',5', 0.5],
    ['7.', 7],
    ['-1,69', -1.69],
    ['14½', 14.5],
    ['14 ¾', 14.75],
  ])('parses %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', ' ', '.', 'abc', '12 kg', '1,234.5', '1.2.3', '1 2', '1e3', '0x10', 'Infinity'])(
    'returns null for %j',
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );
});

describe('pounds and ounces', () => {
  it('carries 16 rounded ounces into a pound', () => {
    expect(convertKgToPoundsOunces(9.07)).toEqual({ pounds: 20, ounces: 0 });
  });

  it('converts one pound to 0.45359237 kg', () => {
    expect(convertPoundsOuncesToKg({ pounds: 1, ounces: 0 })).toBeCloseTo(0.45359237, 10);
  });

  it('round-trips every weight up to 132 lb', () => {
    const weights = Array.from({ length: 132 * 16 }, (_, index) => ({
      pounds: Math.floor(index / 16),
      ounces: index % 16,
    }));

    expect(weights.map(convertPoundsOuncesToKg).map(convertKgToPoundsOunces)).toEqual(weights);
  });
});

describe('getDisplayDistance', () => {
  it('keeps a value in the unit that it was entered in', () => {
    expect(getDisplayDistance({ distance: 14.3, distanceUnit: 'wraps' }, 'wraps')).toBe(14.3);
  });

  it('rounds converted metres to a quarter wrap', () => {
    expect(getDisplayDistance({ distance: 53, distanceUnit: 'm' }, 'wraps')).toBe(14.5);
  });

  it('rounds converted wraps to a metre', () => {
    expect(getDisplayDistance({ distance: 18, distanceUnit: 'wraps' }, 'm')).toBe(66);
  });
});
