import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, typography } from '../../constants/theme';

type TextVariant = keyof typeof typography;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  align?: 'center' | 'right';
  /** Gives every digit the same width, so that a ticking value does not shift. */
  isTabular?: boolean;
}

const VARIANT_COLORS: Partial<Record<TextVariant, string>> = {
  caption: colors.textSecondary,
  label: colors.textMuted,
  axis: colors.textSecondary,
};

// Pixel rounding can leave a text box just short of its lineHeight. No font size then fits, and iOS
// draws text with adjustsFontSizeToFit at 4 pt.
const ROUNDING_TOLERANCE = 0.1;

/** Large type is legible already, so it follows the system text size less than body text does. */
function getMaxFontScale(variant: TextVariant): number {
  return typography[variant].fontSize >= typography.figure.fontSize ? 1.25 : 2;
}

export function AppText({
  variant = 'body',
  color = VARIANT_COLORS[variant] ?? colors.textPrimary,
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        typography[variant],
        { color, textAlign: align },
        isTabular && styles.tabular,
        textProps.adjustsFontSizeToFit && {
          minHeight: typography[variant].lineHeight + ROUNDING_TOLERANCE,
        },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
