import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useGoBack } from '../../hooks/common/useGoBack';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const NAVIGATION_ICONS = {
  back: 'chevron-back',
  close: 'close',
  collapse: 'chevron-down',
} as const;

interface ScreenHeaderProps {
  title?: string;
  /** With a subtitle, the title is aligned to the start instead of centred. */
  subtitle?: ReactNode;
  navigation?: keyof typeof NAVIGATION_ICONS;
  /** Replaces the default, which goes back, or to Home when there is no history. */
  onNavigate?: () => void;
  /** Makes the title a button that opens a picker. */
  onTitlePress?: () => void;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  navigation = 'back',
  onNavigate,
  onTitlePress,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isCentered = !subtitle;
  const titleText = title ? (
    <AppText role="heading" variant="heading" numberOfLines={1} style={styles.shrinking}>
      {title}
    </AppText>
  ) : null;

  return (
    <View style={styles.header}>
      <View style={isCentered && styles.centeringSide}>
        <IconButton
          icon={NAVIGATION_ICONS[navigation]}
          label={t(`common.${navigation}`)}
          onPress={onNavigate ?? goBack}
        />
      </View>
      <View style={isCentered ? styles.centeredTitle : styles.startTitle}>
        {onTitlePress ? (
          <AppPressable
            aria-label={title}
            onPress={() => onTitlePress()}
            style={styles.titleButton}
          >
            {titleText}
            <Icon name="chevron-down" size={sizes.iconSmall} />
          </AppPressable>
        ) : (
          titleText
        )}
        {subtitle ? (
          <AppText variant="caption" isTabular numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.actions, isCentered ? styles.centeringSide : styles.endActions]}>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.row, padding: spacing.xs },
  centeringSide: { flex: 1 },
  centeredTitle: { maxWidth: '54%' },
  startTitle: { flex: 1, paddingHorizontal: spacing.xs },
  titleButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  shrinking: { flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  endActions: { paddingRight: spacing.md },
});
