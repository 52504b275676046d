import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const VARIANT_COLORS = {
  accent: { fill: colors.accent, border: colors.accent, content: colors.onAccent },
  raised: { fill: colors.raised, border: colors.raised, content: colors.textPrimary },
  tinted: { fill: colors.accentTint, border: colors.accentTint, content: colors.accent },
  outline: { fill: colors.card, border: colors.fieldBorder, content: colors.textPrimary },
  danger: { fill: colors.errorSurface, border: colors.errorBorder, content: colors.error },
};

export type ButtonVariant = keyof typeof VARIANT_COLORS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** A rod's colour. It overrides `variant`. */
  fillColor?: string;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'accent',
  fillColor,
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { fill, border, content } = fillColor
    ? { fill: fillColor, border: fillColor, content: colors.onAccent }
    : VARIANT_COLORS[variant];

  return (
    <AppPressable
      aria-label={ariaLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={content} />}
      {icon && !isBusy && (
        <Icon name={icon} size={isCompact ? sizes.iconSmall : sizes.icon} color={content} />
      )}
      <AppText
        variant={isCompact ? 'control' : 'bodyStrong'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
