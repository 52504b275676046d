import path from 'node:path';
import type { Photo } from '../../src/domain/records';
import type { SampleCatch } from './generateCatch';
import type { IllustratedSpecies } from './illustration/fishDesigns';
import type { TimeOfDay } from './illustration/lighting';
import { getLocalHour } from './localTime';

export interface CatchPicture {
  species: IllustratedSpecies;
  timeOfDay: TimeOfDay;
  background: 'lake' | 'mat';
}

const TIMES_OF_DAY: TimeOfDay[] = ['dawn', 'day', 'dusk', 'night'];
const MAT_SPECIES: IllustratedSpecies[] = ['common_carp', 'mirror_carp'];
const LAKE_SPECIES: IllustratedSpecies[] = [...MAT_SPECIES, 'tench', 'bream', 'roach'];

export const CATCH_PICTURES: CatchPicture[] = TIMES_OF_DAY.flatMap((timeOfDay) => [
  ...LAKE_SPECIES.map((species) => ({ species, timeOfDay, background: 'lake' as const })),
  ...MAT_SPECIES.map((species) => ({ species, timeOfDay, background: 'mat' as const })),
]);

/** The files are committed, because each takes about a second to render. */
export function getPicturePath({ species, timeOfDay, background }: CatchPicture): string {
  return path.join(__dirname, 'pictures', `${species}-${timeOfDay}-${background}.jpg`);
}

function getTimeOfDay(localHour: number): TimeOfDay {
  if (localHour < 5 || localHour >= 22) return 'night';
  if (localHour < 8) return 'dawn';
  return localHour < 18 ? 'day' : 'dusk';
}

/** A carp's first photo is on the mat in odd hours, and its second has the other background. */
export function choosePicture(
  { species, at, utcOffsetMinutes }: SampleCatch,
  { sortIndex }: Photo,
): CatchPicture {
  const localHour = getLocalHour(at, utcOffsetMinutes);
  const isOnMat = MAT_SPECIES.includes(species) && (localHour + sortIndex) % 2 === 1;
  return { species, timeOfDay: getTimeOfDay(localHour), background: isOnMat ? 'mat' : 'lake' };
}
