import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-label' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  /** A third, smaller line. */
  footnote?: string;
  titleColor?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Short text at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  footnote,
  titleColor,
  icon,
  leading,
  value,
  trailing,
  hasChevron = false,
  onPress,
  isDisabled = false,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} size={sizes.iconLarge} color={titleColor ?? colors.accent} />}
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        {footnote ? (
          <AppText variant="axis" color={colors.accent}>
            {footnote}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="control" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
      {hasChevron && (
        <Icon name="chevron-forward" size={sizes.iconSmall} color={colors.textMuted} />
      )}
    </>
  );

  return onPress ? (
    <AppPressable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </AppPressable>
  ) : (
    <View style={styles.row} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%' },
});
