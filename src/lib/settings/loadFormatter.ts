import { getSettings } from '../../db/tables/settings';
import { createFormatter, type DisplaySettings, type Formatter } from '../../i18n/formatter';
import { resolveLocale } from '../../i18n/resolveLocale';
import type { AccountContext } from '../account/accountContext';

export async function loadDisplaySettings({
  database,
  services,
}: AccountContext): Promise<DisplaySettings> {
  const { locale, unitWeight, unitDistance } = await getSettings(database);
  return { locale: resolveLocale(locale, services.getLanguageTags()), unitWeight, unitDistance };
}

export async function loadFormatter(context: AccountContext): Promise<Formatter> {
  const settings = await loadDisplaySettings(context);
  return createFormatter({ ...settings, t: context.i18n.getFixedT(settings.locale) });
}
