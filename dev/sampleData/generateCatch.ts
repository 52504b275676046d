import type { Bite, Catch, Photo } from '../../src/domain/records';
import type { IllustratedSpecies } from './illustration/fishDesigns';
import type { Random } from './random';
import type { Venue } from './venues';

/** Length grows with the cube root of weight. */
const LENGTH_CM_AT_ONE_KG: Record<IllustratedSpecies, number> = {
  common_carp: 36,
  mirror_carp: 34,
  tench: 39,
  bream: 42,
  roach: 38,
};

const NOTES = [
  'Saw it roll over the spot ten minutes before the take.',
  'Two bleeps, then a drop-back. Nailed in the bottom lip.',
  'Weeded me up twice. Steady pressure got it moving.',
  'Came just after topping up the swim.',
  'Scale perfect, and went back strongly.',
  'Took just as the wind swung round.',
];

export type SampleCatch = Catch & { species: IllustratedSpecies };

export function generateCatch(landedBite: Bite, venue: Venue, random: Random): SampleCatch {
  const { id: biteId, outcome, ...rodEvent } = landedBite;
  const {
    species,
    weightKg: { min, max },
  } = random.pickItem(venue.stocks);
  // Squaring makes small fish common and large fish rare.
  const weightKg = min + (max - min) * random.getFloat(0, 1) ** 2;
  const lengthCm = Math.round(LENGTH_CM_AT_ONE_KG[species] * Math.cbrt(weightKg));

  return {
    ...rodEvent,
    id: random.createId(),
    biteId,
    species,
    weightKg: Number(weightKg.toFixed(weightKg < 1 ? 2 : 1)),
    lengthCm: random.getBoolean(0.5) ? lengthCm : null,
    note: random.getBoolean(0.25) ? random.pickItem(NOTES) : null,
    weatherSnapshotId: random.createId(),
  };
}

const MIN_SPECIMEN_WEIGHT_KG = 14;

/** Returns two photos of each specimen in one session's `catches`, or else one of the heaviest. */
export function generatePhotos(catches: Catch[], random: Random): Photo[] {
  const heaviestWeightKg = Math.max(...catches.map(({ weightKg }) => weightKg));

  return catches
    .filter(({ weightKg }) => weightKg >= Math.min(heaviestWeightKg, MIN_SPECIMEN_WEIGHT_KG))
    .flatMap(({ id: catchId, sessionId, weightKg }) => {
      const sortIndexes = weightKg >= MIN_SPECIMEN_WEIGHT_KG ? [0, 1] : [0];
      return sortIndexes.map((sortIndex) => ({
        id: random.createId(),
        sessionId,
        catchId,
        sortIndex,
        remoteKey: null,
      }));
    });
}
