import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAccessGate } from '../billing/useEntitlement';

/** Returns the props of a button that opens New Session, or the Paywall if the log is read-only. */
export function useNewSessionAction(): { label: string; onPress: () => void } {
  const { t } = useTranslation();
  const runWithAccess = useAccessGate();

  return {
    label: t('setup.actions.newSession'),
    onPress: () => runWithAccess(() => router.navigate('/session/new')),
  };
}
