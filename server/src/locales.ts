export const LOCALES = ['en', 'de', 'fr', 'nl', 'pl', 'ro'] as const;

export type Locale = (typeof LOCALES)[number];
