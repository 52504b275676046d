import { resolveLocale } from './resolveLocale';

it('prefers the chosen locale to the device languages', () => {
  expect(resolveLocale('pl', ['de-DE'])).toBe('pl');
});

it('takes the first supported device language', () => {
  expect(resolveLocale(null, ['sv-SE', 'nl-BE', 'en-GB'])).toBe('nl');
});

it('falls back to English', () => {
  expect(resolveLocale(null, ['sv-SE'])).toBe('en');
});
