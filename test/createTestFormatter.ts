import { createI18n } from '../src/i18n/createI18n';
import { createFormatter, type DisplaySettings } from '../src/i18n/formatter';

export function createTestFormatter({
  locale = 'en',
  unitWeight = 'kg',
  unitDistance = 'm',
}: Partial<DisplaySettings> = {}) {
  return createFormatter({ t: createI18n(locale).t, locale, unitWeight, unitDistance });
}
