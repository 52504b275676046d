import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createCsvFile } from '../../lib/export/createCsvFile';
import type { CsvTable } from '../../lib/export/csvTable';
import { useAccountContext } from '../account/useAccount';
import { useErrorHandler } from '../common/useErrorHandler';
import { useFormatter } from '../common/useFormatter';
import { useToast } from '../common/useToast';

/** Needs no subscription. */
export function useCsvExport<Row>(table: CsvTable<Row>): UseMutationResult<void, Error, void> {
  const { database, services } = useAccountContext();
  const formatter = useFormatter();
  const showToast = useToast();

  async function exportTable(): Promise<void> {
    const file = await createCsvFile(database, table, formatter, services.getCurrentTime());
    if (file === null) showToast(formatter.t('csvExport.nothingToExport'));
    else await services.sharing.shareCsvFile(file);
  }

  return useMutation<void, Error>({ mutationFn: exportTable, onError: useErrorHandler() });
}
