import type { CatchFormValues, EventTime } from '../../domain/catches/catchForm';
import { getDefaultSpecies } from '../../domain/catches/speciesSearch';
import { createEmptyWeightInput, createWeightInput } from '../../domain/catches/weightInput';
import type { Bite } from '../../domain/records';
import type { Formatter } from '../../i18n/formatter';
import type { CatchFormSource } from './catchFormSource';

export function getInitialValues(
  source: CatchFormSource,
  { unitWeight, formatInputNumber }: Formatter,
): CatchFormValues {
  const { catchRecord, initialRodId: rodId } = source;
  const time = getDefaultTime(source, rodId);
  if (catchRecord === null) {
    return {
      rodId,
      time,
      weight: createEmptyWeightInput(unitWeight),
      species: getDefaultSpecies(source.recentSpecies, source.session.fishingType),
      photoIds: [],
      lengthCm: '',
      note: '',
    };
  }
  return {
    rodId,
    time,
    weight: createWeightInput(catchRecord.weightKg, unitWeight, formatInputNumber),
    species: catchRecord.species,
    photoIds: source.photos.map(({ id }) => id),
    lengthCm: catchRecord.lengthCm === null ? '' : formatInputNumber(catchRecord.lengthCm),
    note: catchRecord.note ?? '',
  };
}

/** Returns the time of the rod's attachable bite, if it has one, and otherwise the base time. */
export function getDefaultTime(source: CatchFormSource, rodId: string): EventTime {
  const bite = findRodBite(source, rodId);
  return bite ? { at: bite.at, biteId: bite.id } : source.baseTime;
}

export function findRodBite({ attachableBites }: CatchFormSource, rodId: string): Bite | undefined {
  return attachableBites.find((bite) => bite.rodId === rodId);
}
