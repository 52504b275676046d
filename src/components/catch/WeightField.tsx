import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type TextInput } from 'react-native';
import { colors, spacing, typography } from '../../constants/theme';
import type { WeightPart } from '../../domain/catches/weightInput';
import type { WeightUnit } from '../../domain/records';
import type { CatchFormControl } from '../../hooks/catches/useCatchForm';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FieldError } from '../common/FieldError';
import { WeightPartInput } from './WeightPartInput';

const WEIGHT_PARTS: Record<WeightUnit, WeightPart[]> = {
  kg: ['kilograms'],
  lb: ['pounds', 'ounces'],
};

interface WeightFieldProps {
  control: CatchFormControl;
  autoFocusPart: WeightPart | null;
  /** Shown below the weight while it has no error. */
  children: ReactNode;
}

export function WeightField({ control, autoFocusPart, children }: WeightFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value: weight, onChange, ref: registerInput },
    fieldState: { error },
  } = useController({ control, name: 'weight' });
  const [isFocused, setIsFocused] = useState(false);
  const firstInputRef = useRef<TextInput>(null);

  function setFirstInput(input: TextInput | null): void {
    firstInputRef.current = input;
    registerInput(input);
  }

  /** The whole card takes the press, because an input is only as wide as its digits. */
  function focusFirstInput(): void {
    if (!isFocused) firstInputRef.current?.focus();
  }

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={focusFirstInput}>
      <Card style={[styles.card, isFocused && styles.focused, error && styles.invalid]}>
        <AppText variant="label">{t('catches.weight.heading')}</AppText>
        <View style={styles.parts}>
          {WEIGHT_PARTS[weight.unit].map((part, partIndex) => (
            <WeightPartInput
              key={part}
              ref={partIndex === 0 ? setFirstInput : undefined}
              part={part}
              value={weight[part]}
              autoFocus={part === autoFocusPart}
              onChangeText={(text) => onChange({ ...weight, [part]: text })}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
            />
          ))}
        </View>
        <View style={styles.status}>
          {error ? <FieldError message={error.message} /> : children}
        </View>
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 0, paddingVertical: spacing.md },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  parts: { flexDirection: 'row', maxWidth: '100%' },
  // The height of a badge, so that the controls below stay in place when one appears.
  status: { justifyContent: 'center', minHeight: typography.caption.lineHeight + spacing.sm },
});
