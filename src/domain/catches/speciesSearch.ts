import { SPECIES_KEYS, type SpeciesKey } from '../../constants/species';
import type { FishingType } from '../records';
import { createGroupingKey, normalizeText } from '../text';

export interface SpeciesOption {
  /** What a catch stores: a species key, or free text. */
  value: string;
  label: string;
}

const MAX_QUICK_SPECIES_COUNT = 6;

const COMMON_SPECIES: Record<FishingType, [SpeciesKey, ...SpeciesKey[]]> = {
  carp: ['common_carp', 'mirror_carp', 'tench', 'bream'],
  feeder: ['bream', 'roach', 'tench', 'common_carp'],
  match: ['roach', 'bream', 'common_carp', 'perch'],
  predator: ['pike', 'zander', 'perch', 'wels_catfish'],
  float: ['roach', 'rudd', 'perch', 'tench'],
  other: ['common_carp', 'bream', 'pike', 'perch'],
};

/** `recentSpecies` is ordered most recent first. */
export function getDefaultSpecies(
  recentSpecies: readonly string[],
  fishingType: FishingType,
): string {
  return recentSpecies[0] ?? COMMON_SPECIES[fishingType][0];
}

/** Returns the species that are one tap away: recent ones, then those common for `fishingType`. */
export function listQuickSpecies(
  recentSpecies: readonly string[],
  fishingType: FishingType,
): string[] {
  const distinctSpecies = new Set([...recentSpecies, ...COMMON_SPECIES[fishingType]]);
  return [...distinctSpecies].slice(0, MAX_QUICK_SPECIES_COUNT);
}

/** Returns the listed species and the angler's own, in alphabetical order. */
export function listSpeciesOptions(
  recentSpecies: readonly string[],
  { formatSpecies, locale }: { formatSpecies: (species: string) => string; locale: string },
): SpeciesOption[] {
  const collator = new Intl.Collator(locale);
  return [...new Set([...SPECIES_KEYS, ...recentSpecies])]
    .map((value) => ({ value, label: formatSpecies(value) }))
    .sort((first, second) => collator.compare(first.label, second.label));
}

export function searchSpecies(options: readonly SpeciesOption[], text: string): SpeciesOption[] {
  const searchKey = createSearchKey(text);
  return options.filter(({ label }) => createSearchKey(label).includes(searchKey));
}

/** Returns the value of the option that `text` names, or else `text` itself as free text. */
export function resolveSpecies(options: readonly SpeciesOption[], text: string): string {
  const searchKey = createSearchKey(text);
  const namedOption = options.find(({ label }) => createSearchKey(label) === searchKey);
  return namedOption?.value ?? normalizeText(text);
}

/** Drops case, spacing and diacritics. Unicode has no decomposition for the Polish ł. */
function createSearchKey(text: string): string {
  return createGroupingKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ł/g, 'l');
}
