import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import type { Rod } from '../../domain/records';
import { useFormatter } from '../../hooks/common/useFormatter';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { RodDot } from '../common/RodDot';

export function RodCardHeader({ rod, onPress }: { rod: Rod; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const setup = useFormatter().formatSetup(rod);
  return (
    <AppPressable
      aria-label={t('live.commandLabels.edit', { rodName: rod.name, setup })}
      style={styles.header}
      onPress={onPress}
    >
      <RodDot color={rod.colour} />
      <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {rod.name}
      </AppText>
      <AppText variant="caption" align="right" numberOfLines={1} style={styles.setup}>
        {setup}
      </AppText>
      <Icon name="chevron-forward" size={sizes.iconSmall} color={colors.textMuted} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    // Cancels the card's gap and the blank space above the countdown's digits.
    marginBottom: -spacing.lg,
  },
  name: { maxWidth: '50%' },
  setup: { flex: 1 },
});
