import { createGroupingKey, normalizeOptionalText } from './text';

it.each([
  ['Pink wafter', ' pink  Wafter'],
  ['ŻÓŁTA kulka', 'żółta kulka'],
  ['Кукуруза', 'КУКУРУЗА'],
  ['Ma\u00efs', 'Mai\u0308s'],
  ['Tiger nut', 'Tiger\u00a0nut'],
])('gives %j and %j one grouping key', (firstText, secondText) => {
  expect(createGroupingKey(firstText)).toBe(createGroupingKey(secondText));
});

it('normalizes blank optional text to null', () => {
  expect(normalizeOptionalText(' \n ')).toBeNull();
});
