import { Mutex } from 'async-mutex';
import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { setBearerToken } from '../../api/client';
import type { Services } from '../../services/services';
import {
  deleteCredentials,
  readCredentials,
  writeCredentials,
  type Credentials,
} from '../auth/credentials';
import { deleteAccountFiles, openAccountContext, type AccountContext } from './accountContext';
import { clearPublishedState, startBackgroundTasks } from './backgroundTasks';

export type AccountState =
  | { status: 'loading' | 'signedOut' | 'failed' }
  | {
      status: 'signedIn';
      context: AccountContext;
      /** True after a sign-in, and false when the credentials were restored at launch. */
      isNewSignIn: boolean;
      stopTasks: () => Promise<void>;
    };

export interface AccountStore {
  state: StoreApi<AccountState>;
  /** Opens the account of the stored credentials, without a request to the server. */
  restoreAccount: () => Promise<void>;
  /** For the account that is already open, replaces only the token. */
  signIn: (credentials: Credentials) => Promise<void>;
  signOut: (options: { shouldDeleteFiles: boolean }) => Promise<void>;
  /** Stops the background tasks and closes the database. The credentials stay stored. */
  closeAccount: () => Promise<void>;
}

export function createAccountStore(services: Services, i18n: I18n): AccountStore {
  const state = createStore<AccountState>(() => ({ status: 'loading' }));
  const mutex = new Mutex();

  async function openStoredAccount({ isNewSignIn }: { isNewSignIn: boolean }): Promise<void> {
    try {
      const credentials = await readCredentials(services.secureStore);
      if (credentials === null) {
        state.setState({ status: 'signedOut' }, true);
        return;
      }
      const context = await openAccountContext(services, i18n, credentials);
      const stopTasks = startBackgroundTasks(context);
      state.setState({ status: 'signedIn', context, isNewSignIn, stopTasks }, true);
    } catch (error) {
      services.reportError(error);
      state.setState({ status: 'failed' }, true);
    }
  }

  async function closeAccount(nextStatus: 'loading' | 'signedOut'): Promise<void> {
    const account = state.getState();
    state.setState({ status: nextStatus }, true);
    if (account.status !== 'signedIn') return;
    await account.stopTasks();
    if (nextStatus === 'signedOut') await clearPublishedState(account.context);
    await account.context.database.close();
  }

  async function signIn(credentials: Credentials): Promise<void> {
    await writeCredentials(services.secureStore, credentials);
    const account = state.getState();
    if (account.status === 'signedIn' && account.context.user.id === credentials.user.id) {
      setBearerToken(account.context.api, credentials.token);
      account.context.events.emit('reconnected');
      return;
    }
    await closeAccount('signedOut');
    await openStoredAccount({ isNewSignIn: true });
  }

  async function signOut(shouldDeleteFiles: boolean): Promise<void> {
    const account = state.getState();
    await deleteCredentials(services.secureStore);
    await closeAccount('signedOut');
    if (shouldDeleteFiles && account.status === 'signedIn')
      await deleteAccountFiles(account.context);
  }

  return {
    state,
    restoreAccount: () => mutex.runExclusive(() => openStoredAccount({ isNewSignIn: false })),
    signIn: (credentials) => mutex.runExclusive(() => signIn(credentials)),
    signOut: ({ shouldDeleteFiles }) => mutex.runExclusive(() => signOut(shouldDeleteFiles)),
    closeAccount: () => mutex.runExclusive(() => closeAccount('loading')),
  };
}
