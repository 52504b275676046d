import { Mutex } from 'async-mutex';
import type { i18n as I18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { setBearerToken } from '../../api/client';
import { hasUnsyncedData } from '../../db/sync/unsyncedCounts';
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

interface SignOutOptions {
  /** Keeps the account's files for its next sign-in if anything has not been uploaded. */
  shouldKeepUnsyncedData: boolean;
}

export interface AccountStore {
  state: StoreApi<AccountState>;
  /** Opens the account of the stored credentials, without a request to the server. */
  restoreAccount: () => Promise<void>;
  /** For the account that is already open, replaces only the token. */
  signIn: (credentials: Credentials) => Promise<void>;
  signOut: (options: SignOutOptions) => Promise<void>;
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

  /** Unmounts the account's screens and stops its tasks. Returns its context, still open. */
  async function detachAccount(
    nextStatus: 'loading' | 'signedOut',
  ): Promise<AccountContext | null> {
    const account = state.getState();
    state.setState({ status: nextStatus }, true);
    if (account.status !== 'signedIn') return null;
    await account.stopTasks();
    return account.context;
  }

  async function closeAccount(): Promise<void> {
    const context = await detachAccount('loading');
    await context?.database.close();
  }

  async function signIn(credentials: Credentials): Promise<void> {
    const account = state.getState();
    if (account.status === 'signedIn' && account.context.user.id === credentials.user.id) {
      await writeCredentials(services.secureStore, credentials);
      setBearerToken(account.context.api, credentials.token);
      account.context.events.emit('reconnected');
      return;
    }
    await signOut({ shouldKeepUnsyncedData: true });
    await writeCredentials(services.secureStore, credentials);
    await openStoredAccount({ isNewSignIn: true });
  }

  async function signOut({ shouldKeepUnsyncedData }: SignOutOptions): Promise<void> {
    await deleteCredentials(services.secureStore);
    const context = await detachAccount('signedOut');
    if (context === null) return;
    await clearPublishedState(context);
    // Decided after the tasks have stopped, because a watch command can write until then.
    const shouldKeepFiles = shouldKeepUnsyncedData && (await hasUnsyncedData(context.database));
    await context.database.close();
    if (!shouldKeepFiles) await deleteAccountFiles(context);
  }

  return {
    state,
    restoreAccount: () => mutex.runExclusive(() => openStoredAccount({ isNewSignIn: false })),
    signIn: (credentials) => mutex.runExclusive(() => signIn(credentials)),
    signOut: (options) => mutex.runExclusive(() => signOut(options)),
    closeAccount: () => mutex.runExclusive(closeAccount),
  };
}
