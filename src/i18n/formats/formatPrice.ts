import type { Locale } from '../../domain/records';

/** For an amount that the app calculates. A plan's own price is shown as the store formats it. */
export function formatPrice(amount: number, currencyCode: string, locale: Locale): string {
  return new Intl.NumberFormat(locale, { style: 'currency', currency: currencyCode }).format(
    amount,
  );
}
