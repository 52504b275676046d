import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, spacing, typography } from '../../constants/theme';
import type { WeightPart } from '../../domain/catches/weightInput';
import { AppText } from '../common/AppText';

// The advance widths of the display type's widest digit and of its comma.
const DIGIT_WIDTH = 38;
const SEPARATOR_WIDTH = 20;

interface WeightPartInputProps extends TextInputProps {
  part: WeightPart;
  value: string;
  ref?: Ref<TextInput>;
}

/** A large number with its unit. A `TextInput` has no intrinsic width, so it is set from `value`. */
export function WeightPartInput({
  part,
  value,
  ...inputProps
}: WeightPartInputProps): ReactElement {
  const { t } = useTranslation();
  const digitCount = Math.max(1, value.replace(/[.,]/, '').length);
  const width = digitCount * DIGIT_WIDTH + SEPARATOR_WIDTH;

  return (
    <View style={styles.part}>
      <TextInput
        aria-label={t(`catches.weight.labels.${part}`)}
        value={value}
        placeholder="0"
        inputMode={part === 'kilograms' ? 'decimal' : 'numeric'}
        inputAccessoryViewButtonLabel={t('common.done')}
        keyboardAppearance="dark"
        allowFontScaling={false}
        placeholderTextColor={colors.chartBar}
        selectionColor={colors.fair}
        cursorColor={colors.accent}
        style={[styles.input, { width }]}
        {...inputProps}
      />
      <AppText aria-hidden variant="figure" color={colors.textMuted} style={styles.unit}>
        {t(`catches.weight.units.${part}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  part: { flexDirection: 'row', alignItems: 'flex-end', flexShrink: 1, gap: spacing.xs },
  input: {
    flexShrink: 1,
    minWidth: 0,
    height: typography.display.lineHeight + spacing.sm,
    padding: 0,
    fontFamily: typography.display.fontFamily,
    fontSize: typography.display.fontSize,
    textAlign: 'right',
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { paddingBottom: spacing.md },
});
