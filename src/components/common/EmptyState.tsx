import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { DepthContours } from './DepthContours';
import { Icon, type IconName } from './Icon';
import type { LabelledAction } from './TextButton';

interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  message?: string;
  icon?: IconName;
  action?: LabelledAction;
}

const ILLUSTRATION_HEIGHT = 176;
const CONTOURS_OVERFLOW = 120;

/** Fills the free height of its parent. */
export function EmptyState({
  title,
  message,
  icon = 'fish-outline',
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <View style={styles.contours}>
          <DepthContours centerX={0.5} centerY={0.5} ringCount={8} />
        </View>
        <Icon name={icon} size={sizes.iconHero} color={colors.accent} />
      </View>
      <AppText role="heading" variant="figure" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color={colors.textSecondary} align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} variant="tinted" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
    overflow: 'hidden',
  },
  illustration: { alignItems: 'center', justifyContent: 'center', height: ILLUSTRATION_HEIGHT },
  contours: {
    position: 'absolute',
    top: -CONTOURS_OVERFLOW,
    bottom: -CONTOURS_OVERFLOW,
    left: 0,
    right: 0,
  },
  message: { paddingHorizontal: spacing.xl },
  action: { alignSelf: 'center', marginTop: spacing.lg, paddingHorizontal: spacing.xl },
});
