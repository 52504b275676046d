import { extractCode, parseEmail } from './signInInput';

it('trims and lower-cases an e-mail address', () => {
  expect(parseEmail('  Ann@Example.COM ')).toBe('ann@example.com');
});

it.each(['', 'ann', 'ann@', 'ann smith@example.com'])('rejects the e-mail address %j', (text) => {
  expect(parseEmail(text)).toBeNull();
});

it.each([
  ['048', '048'],
  ['048 213', '048213'],
  [' 048-213\n', '048213'],
  ['Valid for 10 minutes: 048213', '048213'],
  ['0482139', '048213'],
])('extracts from %j the code %j', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});
