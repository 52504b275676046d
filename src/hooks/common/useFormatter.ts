import { createContext, use } from 'react';
import type { Formatter } from '../../i18n/formatter';

export const FormatterContext = createContext<Formatter | null>(null);

/** Follows the account's language and units. */
export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (formatter === null) throw new Error('useFormatter must be called inside FormatterContext');
  return formatter;
}
