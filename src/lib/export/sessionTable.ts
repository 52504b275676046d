import { listSessionExportRows, type SessionExportRow } from '../../db/export/sessionRows';
import type { FishingType } from '../../domain/records';
import { getLocalUtcOffsetMinutes } from '../../domain/session/sessionTimes';
import { MINUTE_MS } from '../../domain/time';
import type { Formatter } from '../../i18n/formatter';
import { convertWeight, roundToDecimals, type CsvColumn, type CsvTable } from './csvTable';
import { memoizeFormat } from './memoizeFormat';

export const SESSION_TABLE: CsvTable<SessionExportRow> = {
  name: 'sessions',
  listRows: listSessionExportRows,
  listColumns,
};

function listColumns({ t, unitWeight }: Formatter): CsvColumn<SessionExportRow>[] {
  const getFishingTypeLabel = memoizeFormat((type: FishingType) => t(`fishingTypes.${type}`));
  const yesLabel = t('csvExport.yes');
  const noLabel = t('csvExport.no');

  return [
    { name: 'start', getValue: (row) => formatLocalTime(row.startedAt, row.utcOffsetMinutes) },
    { name: 'end', getValue: formatEndTime },
    { name: 'utcOffset', getValue: (row) => row.utcOffsetMinutes / 60 },
    { name: 'title', getValue: (row) => row.title },
    { name: 'spot', getValue: (row) => row.spotName },
    { name: 'sector', getValue: (row) => row.sector },
    { name: 'latitude', getValue: ({ lat }) => (lat === null ? null : roundToDecimals(lat, 5)) },
    { name: 'longitude', getValue: ({ lon }) => (lon === null ? null : roundToDecimals(lon, 5)) },
    { name: 'fishingType', getValue: (row) => getFishingTypeLabel(row.fishingType) },
    { name: 'overnight', getValue: (row) => (row.overnight ? yesLabel : noLabel) },
    { name: 'rating', getValue: (row) => row.rating },
    { name: 'rodCount', getValue: (row) => row.rodCount },
    { name: 'rodHours', getValue: (row) => roundToDecimals(row.rodHours, 2) },
    { name: 'biteCount', getValue: (row) => row.biteCount },
    { name: 'catchCount', getValue: (row) => row.catchCount },
    {
      name: 'totalWeight',
      unit: unitWeight,
      getValue: (row) => convertWeight(row.totalWeightKg, unitWeight),
    },
    {
      name: 'bestWeight',
      unit: unitWeight,
      getValue: ({ bestWeightKg }) =>
        bestWeightKg === null ? null : convertWeight(bestWeightKg, unitWeight),
    },
  ];
}

/** The clocks can change during an overnight session, so its end has an offset of its own. */
function formatEndTime(row: SessionExportRow): string | null {
  if (row.endedAt === null) return null;
  return formatLocalTime(row.endedAt, getLocalUtcOffsetMinutes(row, row.endedAt));
}

/** "2026-10-09 06:00", which a spreadsheet reads as a date in every locale. */
function formatLocalTime(at: number, utcOffsetMinutes: number): string {
  return new Date(at + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, 16).replace('T', ' ');
}
