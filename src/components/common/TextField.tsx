import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { colors, radii, sizes, spacing, typography } from '../../constants/theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

/** `maxLength` is omitted because it truncates pasted text silently. Pass an `error` instead. */
export interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'style'> {
  label: string;
  /** Leaves `label` to screen readers, for a field that a placeholder or a header names. */
  isLabelHidden?: boolean;
  error?: string;
  /** Help below the field. An `error` replaces it. */
  hint?: string;
  /** A unit, shown inside the field after the text. */
  suffix?: string;
  /** A control beside the field. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  suffix,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View style={styles.row}>
        <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
          <TextInput
            aria-label={label}
            // iOS number pads have no return key. This label adds a native bar with one above them.
            inputAccessoryViewButtonLabel={t('common.done')}
            // iOS scrolls a multiline field clear of the keyboard only if it does not scroll itself.
            scrollEnabled={!inputProps.multiline}
            keyboardAppearance="dark"
            maxFontSizeMultiplier={2}
            placeholderTextColor={colors.textMuted}
            selectionColor={colors.fair}
            cursorColor={colors.accent}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, inputProps.multiline && styles.multiline]}
            {...inputProps}
          />
          {suffix ? (
            <AppText color={colors.textSecondary} style={styles.suffix}>
              {suffix}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  // No lineHeight: on iOS it pushes a single line of input off centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2 * sizes.border,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * sizes.touchTarget, textAlignVertical: 'top' },
  suffix: { paddingRight: spacing.lg },
});
