import { SplashScreen } from 'expo-router';
import type { i18n as I18n } from 'i18next';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { AuthenticationContext } from '../../hooks/account/useAccount';
import { createAccountStore } from '../../lib/account/accountStore';
import { useServices } from '../../services/ServicesContext';
import { QueryProvider } from './QueryProvider';
import { RecoveryScreen } from './RecoveryScreen';
import { SignedInProvider } from './SignedInProvider';

interface AccountProviderProps {
  i18n: I18n;
  children: ReactNode;
}

/** Opens the stored account outside the error boundary, so a crash stops no background task. */
export function AccountProvider({ i18n, children }: AccountProviderProps): ReactElement | null {
  const services = useServices();
  const [accountStore] = useState(() => createAccountStore(services, i18n));
  const account = useStore(accountStore.state);
  const authentication = useMemo(() => ({ accountStore, account }), [accountStore, account]);

  useEffect(() => {
    void accountStore.restoreAccount();
    return () => void accountStore.closeAccount().catch(services.reportError);
  }, [accountStore, services]);

  const isLoading = account.status === 'loading';
  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (account.status === 'failed') {
    return <RecoveryScreen cause="openFailed" onRetry={() => void accountStore.restoreAccount()} />;
  }

  const userId = account.status === 'signedIn' ? account.context.user.id : null;
  return (
    <AuthenticationContext value={authentication}>
      <ErrorBoundary
        onError={(error) => {
          services.reportError(error);
        }}
        fallbackRender={({ resetErrorBoundary }) => (
          <RecoveryScreen cause="crash" onRetry={resetErrorBoundary} />
        )}
      >
        <QueryProvider key={userId}>
          {userId === null ? children : <SignedInProvider>{children}</SignedInProvider>}
        </QueryProvider>
      </ErrorBoundary>
    </AuthenticationContext>
  );
}
