import { LOCALES, type Locale } from '../domain/records';

/** Returns `chosenLocale`, else the first supported one of `deviceLanguageTags`, else English. */
export function resolveLocale(
  chosenLocale: Locale | null,
  deviceLanguageTags: readonly string[],
): Locale {
  const deviceLocales = deviceLanguageTags.flatMap((languageTag) =>
    LOCALES.filter((locale) => languageTag.split('-')[0] === locale),
  );
  return chosenLocale ?? deviceLocales[0] ?? 'en';
}
