import { createGroupingKey, normalizeOptionalText, removeInvalidCharacters } from './text';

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

it.each([
  ['Peg\0 4', 'Peg 4'],
  ['Carp\ud83d', 'Carp'],
  ['Carp\udc1f', 'Carp'],
  ['Carp 🐟\nat dawn', 'Carp 🐟\nat dawn'],
])('removes only the invalid characters of %j', (text, expectedText) => {
  expect(removeInvalidCharacters(text)).toBe(expectedText);
});
