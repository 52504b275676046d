import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RuleError } from '../../domain/errors';
import { useServices } from '../../services/ServicesContext';

/** Returns a function that tells the angler why an action failed, or opens the Paywall. */
export function useErrorHandler(): (error: unknown) => void {
  const { t } = useTranslation();
  const { dialogs, playHaptic, reportError } = useServices();

  return (error) => {
    const code = error instanceof RuleError ? error.code : 'unexpected';
    if (code === 'subscriptionRequired') {
      router.navigate('/paywall');
      return;
    }
    if (code === 'unexpected') reportError(error);
    playHaptic('warning');
    dialogs.showAlert({
      title: t('errors.title'),
      message: t(`errors.${code}`),
      confirmLabel: t('common.ok'),
    });
  };
}
