import { getSettings } from '../../db/tables/settings';
import { createFormatter, type Formatter } from '../../i18n/formatter';
import { resolveLocale } from '../../i18n/resolveLocale';
import type { AccountContext } from '../account/accountContext';

export async function loadFormatter({
  database,
  services,
  i18n,
}: AccountContext): Promise<Formatter> {
  const { locale: chosenLocale, unitWeight, unitDistance } = await getSettings(database);
  const locale = resolveLocale(chosenLocale, services.getLanguageTags());
  return createFormatter({ t: i18n.getFixedT(locale), locale, unitWeight, unitDistance });
}
