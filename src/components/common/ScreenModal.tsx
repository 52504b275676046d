import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { Modal, type ModalProps } from 'react-native';

/**
 * Visible only while its screen is focused. A plain `Modal` would also cover a screen that opens
 * later, such as the Paywall, or Live Session after a tap on a notification.
 */
export function ScreenModal(props: Omit<ModalProps, 'visible'>): ReactElement {
  const isScreenFocused = useIsFocused();
  return (
    <Modal visible={isScreenFocused} statusBarTranslucent navigationBarTranslucent {...props} />
  );
}
