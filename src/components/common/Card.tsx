import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { AppPressable } from './AppPressable';

interface CardProps extends ViewProps {
  tone?: 'neutral' | 'accent' | 'error';
  /** Makes the whole card one button. Such a card must hold no other control. */
  onPress?: () => void;
}

export function Card({ tone = 'neutral', onPress, style, ...viewProps }: CardProps): ReactElement {
  const cardStyle = [styles.card, styles[tone], style];

  return onPress ? (
    <AppPressable onPress={() => onPress()} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    overflow: 'hidden',
  },
  neutral: { backgroundColor: colors.card, borderColor: colors.border },
  accent: { backgroundColor: colors.accentSurface, borderColor: colors.accentBorder },
  error: { backgroundColor: colors.errorSurface, borderColor: colors.errorBorder },
});
