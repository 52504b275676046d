import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DISTANCE_UNITS, type DistanceUnit } from '../../domain/records';
import { getDisplayDistance, parseDecimal } from '../../domain/units';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useLogMutation } from '../../hooks/log/useLogMutation';
import type { Formatter } from '../../i18n/formatter';
import { updateSettings } from '../../lib/settings/updateSettings';
import type { DistanceFormValues } from '../../lib/setup/setupSchemas';
import { ChipGroup } from '../common/ChipGroup';
import { TextField } from '../common/TextField';

/**
 * The `distance` and `distanceUnit` of the enclosing form, shown in the unit of the settings. The
 * unit chips change that setting. A value keeps its stored unit until the angler types another.
 */
export function DistanceField(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const settingsMutation = useLogMutation(updateSettings);
  const { control } = useFormContext<DistanceFormValues>();
  const {
    field: { ref, ...textField },
    fieldState,
  } = useController({ control, name: 'distance' });
  const { field: unitField } = useController({
    control,
    name: 'distanceUnit',
    rules: { deps: 'distance' },
  });
  const [typedText, setTypedText] = useState<string | null>(null);

  function changeText(text: string): void {
    setTypedText(text);
    textField.onChange(text);
    unitField.onChange(formatter.unitDistance);
  }

  function changeUnit(unitDistance: DistanceUnit): void {
    settingsMutation.mutate({ unitDistance });
    // Typing 18 and then pressing "wraps" means 18 wraps, not a conversion of 18 m.
    if (textField.value === typedText) unitField.onChange(unitDistance);
  }

  return (
    <TextField
      ref={ref}
      label={t('setup.distance.label')}
      value={formatInputText(
        { distance: textField.value, distanceUnit: unitField.value },
        formatter,
      )}
      error={fieldState.error?.message}
      inputMode="decimal"
      selectTextOnFocus
      onChangeText={changeText}
      trailing={
        <ChipGroup
          label={t('setup.distance.unit')}
          options={DISTANCE_UNITS.map((unit) => ({
            value: unit,
            label: t(`setup.distance.units.${unit}`),
          }))}
          value={formatter.unitDistance}
          onChange={changeUnit}
        />
      }
    />
  );
}

function formatInputText(
  { distance: text, distanceUnit }: DistanceFormValues,
  { formatInputNumber, unitDistance }: Formatter,
): string {
  const distance = parseDecimal(text);
  if (distance === null || distanceUnit === unitDistance) return text;
  return formatInputNumber(getDisplayDistance({ distance, distanceUnit }, unitDistance));
}
