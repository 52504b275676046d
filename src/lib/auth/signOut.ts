import { revokeToken } from '../../api/account';
import type { AccountContext } from '../account/accountContext';
import type { AccountStore } from '../account/accountStore';

/** Does not wait for the server, so it works without a connection. */
export async function signOut(
  { api, services }: AccountContext,
  accountStore: AccountStore,
): Promise<void> {
  await accountStore.signOut({ shouldKeepUnsyncedData: true });
  if (services.deviceStatus.isOnline()) revokeToken(api).catch(services.reportError);
}
