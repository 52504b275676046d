import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { createFormatter, type Formatter } from '../../i18n/formatter';
import { loadDisplaySettings } from '../../lib/settings/loadFormatter';
import { LOG_QUERY_KEY } from '../log/queryClient';
import { useAccountContext } from './useAccount';

/** Applies the account's language, and returns its formatter, or undefined while that loads. */
export function useAccountFormatter(): Formatter | undefined {
  const context = useAccountContext();
  const { i18n } = context;
  const { data: settings } = useQuery({
    queryKey: [LOG_QUERY_KEY, 'displaySettings'],
    queryFn: () => loadDisplaySettings(context),
    throwOnError: (_error, query) => query.state.data === undefined,
  });

  const locale = settings?.locale;
  useEffect(() => {
    if (locale !== undefined) void i18n.changeLanguage(locale);
  }, [i18n, locale]);

  return useMemo(
    () => settings && createFormatter({ ...settings, t: i18n.getFixedT(settings.locale) }),
    [i18n, settings],
  );
}
