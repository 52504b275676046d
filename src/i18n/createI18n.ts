import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import type { Locale } from '../domain/records';
import { en } from './locales/en';

export function createI18n(locale: Locale): I18n {
  const i18n = createInstance();
  // With bundled resources, init completes before it returns.
  void i18n.init({
    lng: locale,
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    interpolation: { escapeValue: false },
  });
  return i18n;
}
