import type { TFunction } from 'i18next';
import { isSpeciesKey } from '../constants/species';
import type { DistanceUnit, Locale, RodSetup, WeightUnit } from '../domain/records';
import { createDistanceFormats, type DistanceFormats } from './formats/distanceFormats';
import { joinParts } from './formats/joinParts';
import { createNumberFormats, type NumberFormats } from './formats/numberFormats';
import { createTimeFormats, type TimeFormats } from './formats/timeFormats';
import { createWeightFormats, type WeightFormats } from './formats/weightFormats';

export interface DisplaySettings {
  locale: Locale;
  unitWeight: WeightUnit;
  unitDistance: DistanceUnit;
}

interface FormatterOptions extends DisplaySettings {
  t: TFunction;
}

/** Turns stored values into text in the angler's language and units. */
export interface Formatter
  extends FormatterOptions, NumberFormats, WeightFormats, DistanceFormats, TimeFormats {
  formatSpecies: (species: string) => string;
  /** "Ronnie · Pink pop-up · 18 wraps" */
  formatSetup: (setup: RodSetup) => string;
  /** "North Bank · Peg 4" */
  formatSpotLabel: (location: { spotName: string | null; sector: string | null }) => string;
}

export function createFormatter(options: FormatterOptions): Formatter {
  const { t, locale, unitWeight, unitDistance } = options;
  const numberFormats = createNumberFormats(locale);
  const distanceFormats = createDistanceFormats(t, numberFormats, unitDistance);
  return {
    ...options,
    ...numberFormats,
    ...distanceFormats,
    ...createWeightFormats(t, numberFormats, unitWeight),
    ...createTimeFormats(t, locale),
    formatSpecies: (species) => (isSpeciesKey(species) ? t(`species.${species}`) : species),
    formatSetup: (setup) =>
      joinParts(setup.rig, setup.hookBait, distanceFormats.formatDistance(setup)),
    formatSpotLabel: ({ spotName, sector }) =>
      joinParts(spotName ?? t('common.unknownSpot'), sector),
  };
}
