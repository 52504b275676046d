import { Alert } from 'react-native';
import type { Dialogs } from '../services/dialogs';

export const dialogs: Dialogs = {
  showAlert({ title, message, confirmLabel }) {
    Alert.alert(title, message, [{ text: confirmLabel }]);
  },

  requestConfirmation: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      const handleConfirm = (): void => {
        resolve(true);
      };
      const handleCancel = (): void => {
        resolve(false);
      };
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: handleCancel },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: handleConfirm,
          },
        ],
        { cancelable: true, onDismiss: handleCancel },
      );
    }),
};
