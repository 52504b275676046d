import type { TFunction } from 'i18next';
import type { Distance, DistanceUnit } from '../../domain/records';
import { getDisplayDistance } from '../../domain/units';
import type { NumberFormats } from './numberFormats';

export interface DistanceFormats {
  /** A cast distance: "66 m", "14½ wraps". */
  formatDistance: (distance: Distance) => string;
  /** A cast distance without its unit: "66", "14½". */
  formatDistanceFigure: (distance: Distance) => string;
  /** The distance to a spot: "120 m", "4.2 km", "18 km". */
  formatTravelDistance: (metres: number) => string;
  formatDepth: (depthM: number) => string;
  formatLength: (lengthCm: number) => string;
}

const FRACTION_SYMBOLS = new Map([
  [0.25, '¼'],
  [0.5, '½'],
  [0.75, '¾'],
]);

export function createDistanceFormats(
  t: TFunction,
  { formatNumber }: NumberFormats,
  unit: DistanceUnit,
): DistanceFormats {
  function formatDistanceFigure(distance: Distance): string {
    const value = getDisplayDistance(distance, unit);
    const fractionSymbol = unit === 'wraps' ? FRACTION_SYMBOLS.get(value % 1) : undefined;
    if (fractionSymbol === undefined) return formatNumber(value, 2);
    return value < 1 ? fractionSymbol : formatNumber(Math.floor(value)) + fractionSymbol;
  }

  function formatDistance(distance: Distance): string {
    const value = formatDistanceFigure(distance);
    return unit === 'm'
      ? t('formats.metres', { value })
      : t('formats.wraps', { value, count: getDisplayDistance(distance, unit) });
  }

  function formatTravelDistance(metres: number): string {
    if (metres < 1000) return t('formats.metres', { value: formatNumber(metres) });
    const kilometres = metres / 1000;
    return t('formats.kilometres', { value: formatNumber(kilometres, kilometres < 10 ? 1 : 0) });
  }

  return {
    formatDistance,
    formatDistanceFigure,
    formatTravelDistance,
    formatDepth: (depthM) => t('formats.metres', { value: formatNumber(depthM, 2) }),
    formatLength: (lengthCm) => t('formats.centimetres', { value: formatNumber(lengthCm, 1) }),
  };
}
