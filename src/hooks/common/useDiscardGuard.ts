import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from './useConfirmation';

/** For a sheet: returns a function that runs `closeForm`, after asking if the form `isDirty`. */
export function useDiscardConfirmation(isDirty: boolean): (closeForm: () => void) => void {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  return (closeForm) => {
    if (!isDirty) {
      closeForm();
      return;
    }
    requestConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
      onConfirm: closeForm,
    });
  };
}

/**
 * For a screen: asks before any navigation removes it while the form `isDirty`.
 * Returns a function that disables the guard. Call it after a save, before navigating.
 */
export function useDiscardGuard(isDirty: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation(isDirty);
  const isDisabled = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isDisabled.current) {
      navigation.dispatch(data.action);
      return;
    }
    confirmDiscard(() => {
      onDiscard?.();
      navigation.dispatch(data.action);
    });
  });

  return () => {
    isDisabled.current = true;
  };
}
