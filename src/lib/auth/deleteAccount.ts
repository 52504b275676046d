import { requestAccountDeletion } from '../../api/account';
import type { AccountContext } from '../account/accountContext';
import type { AccountStore } from '../account/accountStore';

/** Removes nothing from the device unless the server confirms the deletion. */
export async function deleteAccount(
  { api }: AccountContext,
  accountStore: AccountStore,
): Promise<void> {
  await requestAccountDeletion(api);
  await accountStore.signOut({ shouldKeepUnsyncedData: false });
}
