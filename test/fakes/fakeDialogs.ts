import type { AlertOptions, ConfirmationOptions } from '../../src/services/dialogs';

/** Records each dialog, and answers confirmations with `shouldConfirm`. */
export function createFakeDialogs() {
  const dialogs = {
    shouldConfirm: true,
    alerts: [] as AlertOptions[],
    confirmations: [] as ConfirmationOptions[],
    showAlert: (options: AlertOptions) => void dialogs.alerts.push(options),
    requestConfirmation: async (options: ConfirmationOptions) => {
      dialogs.confirmations.push(options);
      return dialogs.shouldConfirm;
    },
  };
  return dialogs;
}
