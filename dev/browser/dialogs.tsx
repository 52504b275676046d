import { createRoot } from 'react-dom/client';
import { Modal, StyleSheet, View } from 'react-native';
import { AppText } from '../../src/components/common/AppText';
import { Button } from '../../src/components/common/Button';
import { Card } from '../../src/components/common/Card';
import { colors, spacing } from '../../src/constants/theme';
import type { AlertOptions, ConfirmationOptions, Dialogs } from '../../src/services/dialogs';

/** In-page dialogs, which screenshots capture and the browser's own dialogs do not. */
export const browserDialogs: Dialogs = {
  showAlert: (options) => void showDialog(options),
  requestConfirmation: showDialog,
};

export function showSiteSettingsHint(): void {
  browserDialogs.showAlert({
    title: 'System settings',
    message: 'In the browser preview, change permissions in the site settings.',
    confirmLabel: 'OK',
  });
}

function showDialog(options: AlertOptions & Partial<ConfirmationOptions>): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel, isDestructive } = options;
  const root = createRoot(document.createElement('div'));

  return new Promise((resolve) => {
    function closeDialog(isConfirmed: boolean): void {
      root.unmount();
      resolve(isConfirmed);
    }

    root.render(
      <Modal transparent>
        <View style={styles.scrim}>
          <Card role="alertdialog" aria-label={title} style={styles.dialog}>
            <AppText variant="heading">{title}</AppText>
            <AppText color={colors.textSecondary}>{message}</AppText>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'accent'}
              onPress={() => {
                closeDialog(true);
              }}
            />
            {cancelLabel !== undefined && (
              <Button
                label={cancelLabel}
                variant="raised"
                onPress={() => {
                  closeDialog(false);
                }}
              />
            )}
          </Card>
        </View>
      </Modal>,
    );
  });
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'center', padding: spacing.xxl, backgroundColor: colors.scrim },
  dialog: { gap: spacing.md },
});
