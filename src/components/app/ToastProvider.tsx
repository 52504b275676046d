import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { useExpiringState } from '../../hooks/common/useExpiringState';
import { ToastContext } from '../../hooks/common/useToast';
import { AppText } from '../common/AppText';
import { TopOverlay } from './TopOverlay';

const TOAST_TIMEOUT_MS = 5000;

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useExpiringState<string>(TOAST_TIMEOUT_MS);
  useAnnouncement(message ?? undefined);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== null && (
        <TopOverlay>
          <View style={styles.toast}>
            <AppText variant="control" align="center">
              {message}
            </AppText>
          </View>
        </TopOverlay>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.accentBorder,
    backgroundColor: colors.raised,
    pointerEvents: 'none',
  },
});
