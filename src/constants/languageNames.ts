import type { Locale } from '../domain/records';

/** Each name is in its own language, so it is readable whichever language is selected. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  nl: 'Nederlands',
  pl: 'Polski',
  ro: 'Română',
};
