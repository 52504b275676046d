import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { TackleField } from '../../domain/setup/tackleOptions';
import { createGroupingKey } from '../../domain/text';
import type { RodFormValues } from '../../lib/setup/setupSchemas';
import { ChipGroup } from '../common/ChipGroup';
import { FormTextField } from '../common/FormTextField';
import type { TextFieldProps } from '../common/TextField';

interface PresetTextFieldProps extends Pick<
  TextFieldProps,
  'label' | 'placeholder' | 'suffix' | 'keyboardType'
> {
  name: TackleField | 'timerMinutes';
  listPresets: (inputText: string) => { value: string; label: string }[];
}

/** A field of the rod form above a row of values that fill it in one tap. */
export function PresetTextField({
  name,
  listPresets,
  ...fieldProps
}: PresetTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<RodFormValues>();
  const inputText = useWatch({ control, name });
  const presets = listPresets(inputText);
  const matchingPreset = presets.find(
    ({ value }) => createGroupingKey(value) === createGroupingKey(inputText),
  );

  /** Tackle is optional, so pressing its selected value clears the field. */
  function selectPreset(value: string): void {
    const shouldClear = name !== 'timerMinutes' && value === matchingPreset?.value;
    setValue(name, shouldClear ? '' : value, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <View style={styles.field}>
      <FormTextField
        control={control}
        name={name}
        autoCorrect={false}
        selectTextOnFocus
        {...fieldProps}
      />
      {presets.length > 0 && (
        <ChipGroup
          label={t('setup.rodEditor.presets', { field: fieldProps.label })}
          layout="scroll"
          options={presets}
          value={matchingPreset?.value ?? null}
          onChange={selectPreset}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
