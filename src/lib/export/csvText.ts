import Papa from 'papaparse';
import type { NumberFormats } from '../../i18n/formats/numberFormats';

export type CsvValue = string | number | null;

/** Without it, Excel reads a UTF-8 file in the system's legacy code page. */
export const BYTE_ORDER_MARK = '\uFEFF';

const LINE_BREAK = '\r\n';

/** Text that a spreadsheet would evaluate. A plain negative number is not a formula. */
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)\s*[=+\-@]/;

/** A spreadsheet expects semicolons between fields wherever the decimal mark is a comma. */
export function formatCsvLines(
  rows: readonly CsvValue[][],
  { formatInputNumber }: NumberFormats,
): string {
  if (rows.length === 0) return '';
  const hasDecimalComma = formatInputNumber(0.5).includes(',');
  const localizeValue = (value: CsvValue): CsvValue =>
    hasDecimalComma && typeof value === 'number' ? String(value).replace('.', ',') : value;

  const text = Papa.unparse(
    rows.map((row) => row.map(localizeValue)),
    {
      delimiter: hasDecimalComma ? ';' : ',',
      newline: LINE_BREAK,
      escapeFormulae: FORMULA_PATTERN,
    },
  );
  return text + LINE_BREAK;
}
