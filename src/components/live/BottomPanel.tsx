import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { RodDot } from '../common/RodDot';
import { TextButton } from '../common/TextButton';

interface BottomPanelProps {
  rodColour: string;
  message: string;
  isBusy: boolean;
  onUndo: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Confirms a rod command. It floats above the cards, so that it moves none of their controls. */
export function BottomPanel({
  rodColour,
  message,
  isBusy,
  onUndo,
  onClose,
  children,
}: BottomPanelProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  return (
    <Animated.View
      entering={FadeInDown}
      style={[styles.panel, { paddingBottom: insets.bottom + spacing.xs }]}
    >
      <View style={styles.row}>
        <RodDot color={rodColour} />
        <AppText variant="control" numberOfLines={2} style={styles.message}>
          {message}
        </AppText>
        <TextButton label={t('common.undo')} isDisabled={isBusy} onPress={onUndo} />
        <IconButton
          icon="close"
          label={t('common.close')}
          color={colors.textSecondary}
          onPress={onClose}
        />
      </View>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.raised,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  message: { flex: 1 },
});
