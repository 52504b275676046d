import type { SqlExecutor } from '../../db/database';
import { listAllSessionIds } from '../../db/export/sessionIds';
import { readInBatches } from '../../db/readInBatches';
import { getCalendarDay } from '../../domain/dateRange';
import type { Formatter } from '../../i18n/formatter';
import type { SharedCsvFile } from '../../services/sharing';
import type { CsvTable } from './csvTable';
import { BYTE_ORDER_MARK, formatCsvLines } from './csvText';

const SESSIONS_PER_BATCH = 100;

/** Returns null if `table` has no rows. */
export async function createCsvFile<Row>(
  executor: SqlExecutor,
  table: CsvTable<Row>,
  formatter: Formatter,
  now: number,
): Promise<SharedCsvFile | null> {
  const { t } = formatter;
  const columns = table.listColumns(formatter);
  const sessionIds = await listAllSessionIds(executor);

  const batchTexts = await readInBatches(sessionIds, SESSIONS_PER_BATCH, async (batchIds) => {
    const rows = await table.listRows(executor, batchIds, now);
    const values = rows.map((row) => columns.map(({ getValue }) => getValue(row)));
    return formatCsvLines(values, formatter);
  });
  const body = batchTexts.join('');
  if (body === '') return null;

  const headers = columns.map(({ name, unit }) =>
    t(`csvExport.columns.${name}`, { unit: unit ? t(`csvExport.units.${unit}`) : '' }),
  );
  return {
    fileName: `bankstick-${table.name}-${getCalendarDay(now)}.csv`,
    text: BYTE_ORDER_MARK + formatCsvLines([headers], formatter) + body,
  };
}
