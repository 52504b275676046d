import type { TFunction } from 'i18next';
import type { WeightUnit } from '../../domain/records';
import { convertKgToPoundsOunces } from '../../domain/units';
import type { NumberFormats } from './numberFormats';

export interface WeightFormats {
  /** One fish, to the gram or the ounce: "12.45 kg", "27 lb 6 oz". */
  formatWeight: (weightKg: number) => string;
  /** A sum, to 100 g or the ounce: "48.6 kg", "107 lb 2 oz". */
  formatTotalWeight: (weightKg: number) => string;
  /** One fish, without its unit: "12.45", "27-06". */
  formatWeightFigure: (weightKg: number) => string;
  /** A sum, without its unit: "48.6", "107-02". */
  formatTotalWeightFigure: (weightKg: number) => string;
  /** The unit of both figures. */
  weightUnitLabel: string;
}

export function createWeightFormats(
  t: TFunction,
  { formatNumber }: NumberFormats,
  unit: WeightUnit,
): WeightFormats {
  const weightUnitLabel = t(`formats.weightUnit.${unit}`);

  function formatPoundsOunces(weightKg: number): string {
    const { pounds, ounces } = convertKgToPoundsOunces(weightKg);
    return pounds === 0
      ? t('formats.ounces', { ounces })
      : t('formats.poundsOunces', { pounds: formatNumber(pounds), ounces });
  }

  function formatPoundsOuncesFigure(weightKg: number): string {
    const { pounds, ounces } = convertKgToPoundsOunces(weightKg);
    return `${formatNumber(pounds)}-${String(ounces).padStart(2, '0')}`;
  }

  function formatKgFigure(weightKg: number): string {
    return formatNumber(weightKg, 3, 1);
  }

  function formatTotalKgFigure(weightKg: number): string {
    return formatNumber(weightKg, weightKg < 1 ? 2 : 1, 1);
  }

  if (unit === 'lb') {
    return {
      formatWeight: formatPoundsOunces,
      formatTotalWeight: formatPoundsOunces,
      formatWeightFigure: formatPoundsOuncesFigure,
      formatTotalWeightFigure: formatPoundsOuncesFigure,
      weightUnitLabel,
    };
  }
  return {
    formatWeight: (weightKg) => t('formats.kilograms', { value: formatKgFigure(weightKg) }),
    formatTotalWeight: (weightKg) =>
      t('formats.kilograms', { value: formatTotalKgFigure(weightKg) }),
    formatWeightFigure: formatKgFigure,
    formatTotalWeightFigure: formatTotalKgFigure,
    weightUnitLabel,
  };
}
