import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';

interface SwipeActionProps {
  label: string;
  icon: IconName;
  tone: 'accent' | 'error';
  onPress: () => void;
}

const MIN_ACTION_WIDTH = 76;

export function SwipeAction({ label, icon, tone, onPress }: SwipeActionProps): ReactElement {
  return (
    <Card tone={tone} aria-label={label} onPress={onPress} style={styles.action}>
      <Icon name={icon} size={sizes.iconLarge} color={colors[tone]} />
      <AppText variant="captionStrong" color={colors[tone]}>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: MIN_ACTION_WIDTH,
    padding: spacing.sm,
  },
});
