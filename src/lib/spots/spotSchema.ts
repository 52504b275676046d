import type { TFunction } from 'i18next';
import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { containsLink, parseCoordinates } from '../../domain/spots/coordinates';
import { isSameSector, type SectorEdit } from '../../domain/spots/sectors';
import type { SpotFormValues, SpotInput } from '../../domain/spots/spotForm';
import { createNameSchema, createTextSchema } from '../fieldSchemas';

export function createSpotSchema(t: TFunction): z.ZodType<SpotInput, SpotFormValues> {
  return z.object({
    name: createNameSchema(t),
    coordinates: z.string().transform((text, context) => {
      const coordinates = parseCoordinates(text);
      if (coordinates === null) context.addIssue(getCoordinatesError(t, text));
      return coordinates ?? z.NEVER;
    }),
    sectors: z
      .array(
        z.object({
          originalName: z.string().nullable(),
          name: createTextSchema(t, MAX_NAME_LENGTH),
        }),
      )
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

export function createSectorSchema(t: TFunction): z.ZodType<{ name: string }, { name: string }> {
  return z.object({ name: createNameSchema(t) });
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
