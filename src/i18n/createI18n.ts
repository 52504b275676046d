import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import type { Locale } from '../domain/records';
import { de } from './locales/de';
import { en } from './locales/en';
import { fr } from './locales/fr';
import { nl } from './locales/nl';
import { pl } from './locales/pl';
import { ro } from './locales/ro';

/** Requires every nested key of `Source`, with any string as its value. */
type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
};

/** English is the source. The other languages are model-translated. */
const RESOURCES: Record<Locale, { translation: Translation<typeof en> }> = {
  en: { translation: en },
  de: { translation: de },
  fr: { translation: fr },
  nl: { translation: nl },
  pl: { translation: pl },
  ro: { translation: ro },
};

export function createI18n(locale: Locale): I18n {
  const i18n = createInstance();
  // With bundled resources, init completes before it returns.
  void i18n.init({
    lng: locale,
    fallbackLng: 'en',
    resources: RESOURCES,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
