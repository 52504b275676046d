import { listCatchExportRows, type CatchExportRow } from '../../db/export/catchRows';
import type { DistanceUnit, FishingType } from '../../domain/records';
import { getDisplayDistance } from '../../domain/units';
import type { Formatter } from '../../i18n/formatter';
import { convertWeight, type CsvColumn, type CsvTable } from './csvTable';
import { memoizeFormat } from './memoizeFormat';

export const CATCH_TABLE: CsvTable<CatchExportRow> = {
  name: 'catches',
  listRows: listCatchExportRows,
  listColumns,
};

function listColumns({
  t,
  formatSpecies,
  unitWeight,
  unitDistance,
}: Formatter): CsvColumn<CatchExportRow>[] {
  const getSpeciesLabel = memoizeFormat(formatSpecies);
  const getFishingTypeLabel = memoizeFormat((type: FishingType) => t(`fishingTypes.${type}`));

  return [
    { name: 'date', getValue: (row) => row.localDate },
    { name: 'time', getValue: (row) => row.localTime },
    { name: 'utcOffset', getValue: (row) => row.utcOffsetMinutes / 60 },
    { name: 'species', getValue: (row) => getSpeciesLabel(row.species) },
    {
      name: 'weight',
      unit: unitWeight,
      getValue: (row) => convertWeight(row.weightKg, unitWeight),
    },
    { name: 'length', getValue: (row) => row.lengthCm },
    { name: 'spot', getValue: (row) => row.spotName },
    { name: 'sector', getValue: (row) => row.sector },
    { name: 'fishingType', getValue: (row) => getFishingTypeLabel(row.fishingType) },
    { name: 'rod', getValue: (row) => row.rodName },
    { name: 'rig', getValue: (row) => row.rig },
    { name: 'hookBait', getValue: (row) => row.hookBait },
    { name: 'stickMix', getValue: (row) => row.stickMix },
    { name: 'groundbait', getValue: (row) => row.groundbait },
    { name: 'distance', unit: unitDistance, getValue: (row) => getDistance(row, unitDistance) },
    { name: 'temperature', getValue: (row) => row.tempC },
    { name: 'windSpeed', getValue: (row) => row.windKph },
    { name: 'windDirection', getValue: (row) => row.windDirDeg },
    { name: 'cloudCover', getValue: (row) => row.cloudPct },
    { name: 'rain', getValue: (row) => row.precipMm },
    { name: 'pressure', getValue: (row) => row.pressureHpa },
    { name: 'weatherSource', getValue: (row) => row.credit },
    { name: 'note', getValue: (row) => row.note },
  ];
}

function getDistance(
  { distance, distanceUnit }: CatchExportRow,
  unit: DistanceUnit,
): number | null {
  if (distance === null || distanceUnit === null) return null;
  return getDisplayDistance({ distance, distanceUnit }, unit);
}
