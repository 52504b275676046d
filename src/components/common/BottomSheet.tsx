import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useIsKeyboardVisible } from '../../hooks/common/useIsKeyboardVisible';
import { useSheetMotion } from '../../hooks/common/useSheetMotion';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenModal } from './ScreenModal';

interface BottomSheetProps {
  title: string;
  /** Called for the close button, a tap on the scrim, a drag down and Android's back action. */
  onClose: () => void;
  children: ReactNode;
  /** Pinned below the scrolling body, and above the keyboard while that is open. */
  footer?: ReactNode;
}

/** Open for as long as it is mounted, so a form inside starts from its default values each time. */
export function BottomSheet({ title, onClose, children, footer }: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { dragGesture, animatedStyle } = useSheetMotion(onClose);
  const safeAreaStyle = {
    marginTop: insets.top + spacing.lg,
    paddingBottom: isKeyboardVisible ? 0 : insets.bottom,
  };

  return (
    <ScreenModal transparent animationType="fade" onRequestClose={() => onClose()}>
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => (isKeyboardVisible ? Keyboard.dismiss() : onClose())}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, safeAreaStyle, animatedStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <View style={styles.header}>
                  <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
                    {title}
                  </AppText>
                  <IconButton
                    icon="close"
                    label={t('common.close')}
                    color={colors.textSecondary}
                    onPress={onClose}
                  />
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              indicatorStyle="white"
              contentContainerStyle={styles.body}
            >
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </ScreenModal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: spacing.xxl,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.fieldBorder,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  body: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
});
