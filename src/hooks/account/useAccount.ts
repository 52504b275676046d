import { createContext, use } from 'react';
import type { AccountContext } from '../../lib/account/accountContext';
import type { AccountState, AccountStore } from '../../lib/account/accountStore';

interface Authentication {
  accountStore: AccountStore;
  account: AccountState;
}

export const AuthenticationContext = createContext<Authentication | null>(null);

export function useAuthentication(): Authentication {
  const authentication = use(AuthenticationContext);
  if (authentication === null) {
    throw new Error('useAuthentication must be called inside AuthenticationContext');
  }
  return authentication;
}

export function useAccountContext(): AccountContext {
  const { account } = useAuthentication();
  if (account.status !== 'signedIn') {
    throw new Error(`account.status must be signedIn, received ${account.status}`);
  }
  return account.context;
}
