import type { SqlExecutor } from '../../db/database';
import type { WeightUnit } from '../../domain/records';
import { convertKgToPoundsOunces, OUNCES_PER_POUND } from '../../domain/units';
import type { Formatter } from '../../i18n/formatter';
import type { csvExport } from '../../i18n/locales/en/csvExport';
import type { CsvValue } from './csvText';

export interface CsvColumn<Row> {
  /** The key of the column's header in the translations. */
  name: keyof typeof csvExport.columns;
  unit?: keyof typeof csvExport.units;
  getValue: (row: Row) => CsvValue;
}

export interface CsvTable<Row> {
  name: 'catches' | 'sessions';
  listRows: (executor: SqlExecutor, sessionIds: readonly string[], now: number) => Promise<Row[]>;
  listColumns: (formatter: Formatter) => CsvColumn<Row>[];
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

/** Pounds are a decimal, exact to the ounce, so that a spreadsheet can sum them: 20 lb 6 oz is 20.375. */
export function convertWeight(weightKg: number, unit: WeightUnit): number {
  if (unit === 'kg') return roundToDecimals(weightKg, 3);
  const { pounds, ounces } = convertKgToPoundsOunces(weightKg);
  return pounds + ounces / OUNCES_PER_POUND;
}
