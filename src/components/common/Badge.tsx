import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radii, spacing, typography } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONE_COLORS = {
  neutral: { fill: colors.raised, content: colors.textSecondary },
  accent: { fill: colors.accentTint, content: colors.accent },
  good: { fill: colors.goodTint, content: colors.good },
  error: { fill: colors.errorSurface, content: colors.error },
};

interface BadgeProps {
  label: string;
  tone?: keyof typeof TONE_COLORS;
  icon?: IconName;
  /** Marks a live state with a dot before the label. */
  hasDot?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  hasDot = false,
  style,
}: BadgeProps): ReactElement {
  const { fill, content } = TONE_COLORS[tone];

  return (
    <View style={[styles.badge, { backgroundColor: fill }, style]}>
      {hasDot && <Icon name="ellipse" size={spacing.sm} color={content} />}
      {icon && <Icon name={icon} size={typography.captionStrong.fontSize} color={content} />}
      <AppText variant="captionStrong" color={content} isTabular style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
