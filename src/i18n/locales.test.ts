import { LOCALES, type Locale } from '../domain/records';
import { createI18n } from './createI18n';

interface MessageTree {
  [key: string]: string | MessageTree;
}

/** Excludes `_zero`, which i18next applies to a count of 0 in every language. */
const PLURAL_SUFFIX = /_(one|two|few|many|other)$/;

function flattenMessages(tree: MessageTree, keyPrefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : flattenMessages(value, `${keyPrefix}${key}.`),
  );
}

function getMessages(locale: Locale): Record<string, string> {
  const tree = createI18n(locale).getResourceBundle(locale, 'translation') as MessageTree;
  return Object.fromEntries(flattenMessages(tree));
}

function listPlaceholders(message: string): string[] {
  return (message.match(/{{.*?}}/g) ?? []).sort();
}

const englishMessages = getMessages('en');

/** A plural form that English lacks corresponds to its `_other` form. */
function getEnglishMessage(key: string): string {
  return englishMessages[key.replace(/_(two|few|many)$/, '_other')];
}

describe.each(LOCALES)('%s', (locale) => {
  const messages = getMessages(locale);

  it('has the same keys as English', () => {
    const listBaseKeys = (keys: string[]) =>
      new Set(keys.map((key) => key.replace(PLURAL_SUFFIX, '')));

    expect(listBaseKeys(Object.keys(messages))).toEqual(listBaseKeys(Object.keys(englishMessages)));
  });

  it('has exactly the plural forms of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
    const expectedKeys = Object.keys(englishMessages)
      .filter((key) => key.endsWith('_other'))
      .flatMap((key) => pluralCategories.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)));

    const pluralKeys = Object.keys(messages).filter((key) => PLURAL_SUFFIX.test(key));

    expect(pluralKeys.sort()).toEqual(expectedKeys.sort());
  });

  it('has the same placeholders as English in every message', () => {
    for (const [key, message] of Object.entries(messages)) {
      const expected = listPlaceholders(getEnglishMessage(key));

      expect({ [key]: listPlaceholders(message) }).toEqual({ [key]: expected });
    }
  });

  it('gives every species a different name', () => {
    const names = Object.values(createI18n(locale).t('species', { returnObjects: true }));

    expect(names).toEqual([...new Set(names)]);
  });
});

it.each([
  ['pl', 1, '1 ryba'],
  ['pl', 22, '22 ryby'],
  ['pl', 25, '25 ryb'],
  ['ro', 19, '19 pești'],
  ['ro', 20, '20 de pești'],
  ['fr', 0, '0 poisson'],
] as const)('selects the %s plural form for a count of %d', (locale, count, expected) => {
  expect(createI18n(locale).t('common.fishCount', { count })).toBe(expected);
});
