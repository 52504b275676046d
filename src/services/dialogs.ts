export interface AlertOptions {
  title: string;
  message: string;
  confirmLabel: string;
}

export interface ConfirmationOptions extends AlertOptions {
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  showAlert: (options: AlertOptions) => void;
  /** Resolves to false if the angler cancels or dismisses the dialog. */
  requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
}
