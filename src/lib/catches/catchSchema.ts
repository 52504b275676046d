import { z } from 'zod';
import type { CatchFormValues, CatchInput } from '../../domain/catches/catchForm';
import {
  parseWeightInput,
  WEIGHT_INPUT_RANGES,
  type WeightInput,
} from '../../domain/catches/weightInput';
import { LENGTH_CM_RANGE, MAX_NOTE_LENGTH } from '../../domain/limits';
import type { WeightUnit } from '../../domain/records';
import { removeInvalidCharacters } from '../../domain/text';
import { createFormatter, type Formatter } from '../../i18n/formatter';
import { createOptionalNumberSchema } from '../fieldSchemas';

/** The use cases check the time, because its limits depend on the stored session. */
export function createCatchSchema(formatter: Formatter): z.ZodType<CatchInput, CatchFormValues> {
  const { t } = formatter;
  return z
    .object({
      rodId: z.string(),
      weight: createWeightSchema(formatter),
      species: z.string(),
      time: z.object({ at: z.number(), biteId: z.string().nullable() }),
      photoIds: z.array(z.string()),
      lengthCm: createOptionalNumberSchema(
        LENGTH_CM_RANGE,
        t('catches.lengthInvalid', { ...LENGTH_CM_RANGE }),
      ),
      note: z
        .string()
        .overwrite(removeInvalidCharacters)
        .trim()
        .max(MAX_NOTE_LENGTH, t('setup.validation.tooLong', { maxLength: MAX_NOTE_LENGTH }))
        .transform((note) => (note === '' ? null : note)),
    })
    .transform(({ weight, time, ...fields }) => ({ ...fields, ...time, weightKg: weight }));
}

function createWeightSchema(formatter: Formatter): z.ZodType<number, WeightInput> {
  return z.custom<WeightInput>().transform((input, context) => {
    const result = parseWeightInput(input);
    if (result.status === 'valid') return result.weightKg;

    context.addIssue(
      result.status === 'invalidOunces'
        ? formatter.t('catches.weight.invalidOunces')
        : describeWeightRange(input.unit, formatter),
    );
    return z.NEVER;
  });
}

/** `unit` differs from the formatter's if the setting changed after a draft was stored. */
function describeWeightRange(unit: WeightUnit, formatter: Formatter): string {
  const { t, formatNumber, formatWeight } = createFormatter({ ...formatter, unitWeight: unit });
  const formatLimit = (weightKg: number): string =>
    unit === 'kg'
      ? t('formats.kilograms', { value: formatNumber(weightKg, 2) })
      : formatWeight(weightKg);
  const { min, max } = WEIGHT_INPUT_RANGES[unit];
  return t('catches.weight.outOfRange', { min: formatLimit(min), max: formatLimit(max) });
}
