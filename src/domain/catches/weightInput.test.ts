import fc from 'fast-check';
import { convertPoundsOuncesToKg } from '../units';
import {
  createEmptyWeightInput,
  createWeightInput,
  getInitialWeightPart,
  parseWeightInput,
} from './weightInput';

const parseKilograms = (kilograms: string) =>
  parseWeightInput({ ...createEmptyWeightInput('kg'), kilograms });

const parsePoundsOunces = (pounds: string, ounces: string) =>
  parseWeightInput({ ...createEmptyWeightInput('lb'), pounds, ounces });

describe('parseWeightInput', () => {
  it.each([
    ['3,5', 3.5],
    ['3.5', 3.5],
    ['0.01', 0.01],
    ['60', 60],
  ])('reads "%s" as %d kg', (text, weightKg) => {
    expect(parseKilograms(text)).toEqual({ status: 'valid', weightKg });
  });

  it.each(['', '0', '0.009', '60.01', '-2', '1,2,3', '12 kg'])('rejects "%s" as kg', (text) => {
    expect(parseKilograms(text)).toEqual({ status: 'outOfRange' });
  });

  it.each([
    ['27', '', { pounds: 27, ounces: 0 }],
    ['', '6', { pounds: 0, ounces: 6 }],
    ['3,5', '', { pounds: 3, ounces: 8 }],
    ['132', '4', { pounds: 132, ounces: 4 }],
  ])('reads "%s" lb "%s" oz as %o', (pounds, ounces, expected) => {
    const weightKg = convertPoundsOuncesToKg(expected);

    expect(parsePoundsOunces(pounds, ounces)).toEqual({ status: 'valid', weightKg });
  });

  it.each([
    ['', '', 'outOfRange'],
    ['132', '5', 'outOfRange'],
    ['ten', '5', 'outOfRange'],
    ['27', '16', 'invalidOunces'],
    ['27', '-1', 'invalidOunces'],
    ['27.6', '', 'invalidOunces'],
  ])('rejects "%s" lb "%s" oz as %s', (pounds, ounces, status) => {
    expect(parsePoundsOunces(pounds, ounces)).toEqual({ status });
  });
});

describe('createWeightInput', () => {
  it('returns the pounds and ounces that were typed', () => {
    const weights = fc.record({ pounds: fc.integer({ min: 1, max: 131 }), ounces: fc.nat(15) });

    fc.assert(
      fc.property(weights, ({ pounds, ounces }) => {
        const input = createWeightInput(convertPoundsOuncesToKg({ pounds, ounces }), 'lb', String);

        expect(input).toMatchObject({ pounds: String(pounds), ounces: String(ounces) });
      }),
      { seed: 1 },
    );
  });

  it.each([0.01, 60])('returns a valid input in lb for the limit of %d kg', (weightKg) => {
    const input = createWeightInput(weightKg, 'lb', String);

    expect(parseWeightInput(input).status).toBe('valid');
  });
});

it.each([
  ['kg', 0.2, 'kilograms'],
  ['lb', null, 'pounds'],
  ['lb', 0.5, 'pounds'],
  ['lb', 0.2, 'ounces'],
] as const)(
  'maps the unit %s and a last weight of %s kg to the initial part %s',
  (unit, lastWeightKg, expectedPart) => {
    expect(getInitialWeightPart(unit, lastWeightKg)).toBe(expectedPart);
  },
);
