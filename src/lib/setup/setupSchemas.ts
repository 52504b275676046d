import type { TFunction } from 'i18next';
import { z } from 'zod';
import {
  DEPTH_METRES_RANGE,
  DISTANCE_METRES_RANGE,
  isInRange,
  MAX_NAME_LENGTH,
  MAX_SETUP_TEXT_LENGTH,
  TIMER_MINUTES_RANGE,
} from '../../domain/limits';
import {
  DISTANCE_UNITS,
  type Distance,
  type DistanceUnit,
  type MarkerPlan,
  type RodPlan,
} from '../../domain/records';
import type { TackleField } from '../../domain/setup/tackleOptions';
import { normalizeOptionalText } from '../../domain/text';
import { convertDistance } from '../../domain/units';
import {
  createNameSchema,
  createOptionalNumberSchema,
  createTextSchema,
  parseNumber,
} from '../fieldSchemas';

export type DistanceFormValues = { distance: string; distanceUnit: DistanceUnit };

export type RodFormValues = DistanceFormValues &
  Record<'name' | 'colour' | 'timerMinutes' | TackleField, string> &
  Pick<RodPlan, 'markerId'>;

export type MarkerFormValues = DistanceFormValues & Record<'label' | 'depthM' | 'feature', string>;

type MarkerFields = Omit<MarkerPlan, 'id'>;

const NUMBER_TEXT = z.string().transform(parseNumber);

const DISTANCE_FIELDS = { distance: NUMBER_TEXT, distanceUnit: z.enum(DISTANCE_UNITS) };

export function createRodSchema(t: TFunction): z.ZodType<RodPlan, RodFormValues> {
  const tackleText = createTextSchema(t, MAX_SETUP_TEXT_LENGTH);
  return z
    .object({
      name: createNameSchema(t),
      colour: z.string(),
      timerMinutes: NUMBER_TEXT.refine(
        (minutes) => Number.isInteger(minutes) && isInRange(minutes, TIMER_MINUTES_RANGE),
        t('setup.validation.timer', { ...TIMER_MINUTES_RANGE }),
      ),
      ...DISTANCE_FIELDS,
      markerId: z.string().nullable(),
      rig: tackleText,
      hookBait: tackleText,
      stickMix: tackleText.transform(normalizeOptionalText),
      groundbait: tackleText.transform(normalizeOptionalText),
    })
    .superRefine(createDistanceCheck(t));
}

export function createMarkerSchema(t: TFunction): z.ZodType<MarkerFields, MarkerFormValues> {
  return z
    .object({
      label: createNameSchema(t),
      ...DISTANCE_FIELDS,
      depthM: createOptionalNumberSchema(
        DEPTH_METRES_RANGE,
        t('setup.validation.depth', { ...DEPTH_METRES_RANGE }),
      ),
      feature: createTextSchema(t, MAX_SETUP_TEXT_LENGTH).transform(normalizeOptionalText),
    })
    .superRefine(createDistanceCheck(t));
}

export function createSessionTitleSchema(t: TFunction): z.ZodType<string | null, string> {
  return createTextSchema(t, MAX_NAME_LENGTH).transform(normalizeOptionalText);
}

function createDistanceCheck(t: TFunction): (value: Distance, context: z.RefinementCtx) => void {
  return (value, context) => {
    if (isInRange(convertDistance(value, 'm'), DISTANCE_METRES_RANGE)) return;
    const maxDistance: Distance = { distance: DISTANCE_METRES_RANGE.max, distanceUnit: 'm' };
    const max = Math.floor(convertDistance(maxDistance, value.distanceUnit));
    const message = t(`setup.validation.distance.${value.distanceUnit}`, { max });
    context.addIssue({ code: 'custom', path: ['distance'], message });
  };
}
