import type { Locale } from '../../domain/records';

export interface NumberFormats {
  formatNumber: (value: number, maxFractionDigits?: number, minFractionDigits?: number) => string;
  /** For a text field: no grouping separator, so that `parseDecimal` reads it back. */
  formatInputNumber: (value: number) => string;
  formatPercent: (fraction: number) => string;
}

export function createNumberFormats(locale: Locale): NumberFormats {
  // Constructing an Intl.NumberFormat is slow on Hermes.
  const cache = new Map<string, Intl.NumberFormat>();

  function formatWithOptions(value: number, options: Intl.NumberFormatOptions): string {
    const cacheKey = JSON.stringify(options);
    const numberFormat = cache.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
    cache.set(cacheKey, numberFormat);
    return numberFormat.format(value);
  }

  return {
    formatNumber: (value, maximumFractionDigits = 0, minimumFractionDigits = 0) =>
      formatWithOptions(value, { maximumFractionDigits, minimumFractionDigits }),
    formatInputNumber: (value) =>
      formatWithOptions(value, { maximumFractionDigits: 6, useGrouping: false }),
    formatPercent: (fraction) => formatWithOptions(fraction, { style: 'percent' }),
  };
}
