import type { TFunction } from 'i18next';
import { z } from 'zod';

import { containsLink, formatCoordinates, parseCoordinates } from './coordinates';
import { MAX_NAME_LENGTH } from './limits';
import type { Coordinates, Spot } from './records';
import { isSameSector, type SectorEdit } from './sectors';
import { normalizeWhitespace } from './text';

export interface SpotFormValues {
  name: string;
  coordinates: string;
  sectors: SectorEdit[];
}

export type SpotInput = Omit<SpotFormValues, 'coordinates'> & { coordinates: Coordinates };

export const BLANK_SECTOR: SectorEdit = { originalName: null, name: '' };

export function getSpotFormValues(spot: Spot): SpotFormValues {
  return {
    name: spot.name,
    coordinates: formatCoordinates(spot),
    sectors: spot.sectors.map((name) => ({ originalName: name, name })),
  };
}

function createOptionalNameSchema(t: TFunction): z.ZodString {
  return z
    .string()
    .overwrite(normalizeWhitespace)
    .max(MAX_NAME_LENGTH, t('spots.form.nameTooLong', { max: MAX_NAME_LENGTH }));
}

export function createNameSchema(t: TFunction): z.ZodString {
  return createOptionalNameSchema(t).min(1, t('spots.form.nameRequired'));
}

export function createSpotFormSchema(t: TFunction): z.ZodType<SpotInput, SpotFormValues> {
  return z.object({
    name: createNameSchema(t),
    coordinates: z.string().transform((text, context) => {
      const coordinates = parseCoordinates(text);
      if (coordinates === null) context.addIssue(getCoordinatesError(t, text));
      return coordinates ?? z.NEVER;
    }),
    sectors: z
      .array(z.object({ originalName: z.string().nullable(), name: createOptionalNameSchema(t) }))
      .superRefine((sectors, context) => {
        for (const index of listDuplicateIndexes(sectors)) {
          context.addIssue({
            code: 'custom',
            path: [index, 'name'],
            message: t('spots.form.sectorDuplicate'),
          });
        }
      })
      .transform((sectors) => sectors.filter(({ name }) => name !== '')),
  });
}

function getCoordinatesError(t: TFunction, text: string): string {
  if (text.trim() === '') return t('spots.form.coordinatesRequired');
  return containsLink(text)
    ? t('spots.form.linkWithoutCoordinates')
    : t('spots.form.coordinatesInvalid');
}

function listDuplicateIndexes(sectors: SectorEdit[]): number[] {
  return sectors.flatMap(({ name }, index) => {
    const firstIndex = sectors.findIndex((sector) => isSameSector(sector.name, name));
    return name !== '' && firstIndex < index ? [index] : [];
  });
}
