import pTimeout from 'p-timeout';
import { readEntitlement, writeEntitlement } from '../../db/entitlement';
import type { Entitlement } from '../../domain/billing/access';
import type { AccountContext } from '../account/accountContext';
import { startEventTask, type StopTask } from '../account/startEventTask';
import { STORE_QUERY_TIMEOUT_MS } from './storeTimeouts';

/** Keeps the cached entitlement current. Use cases read only the cache, so none waits for the store. */
export function startEntitlementRefresh(context: AccountContext): StopTask {
  return startEventTask(context, ['foregrounded', 'reconnected'], async (_context, signal) => {
    try {
      await refreshEntitlement(context, signal);
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  });
}

/** Caches and returns the store's entitlement. A failed or slow call rejects and changes nothing. */
export async function refreshEntitlement(
  context: AccountContext,
  signal?: AbortSignal,
): Promise<Entitlement | null> {
  // Read first, so that an unchanged response arriving after a purchase cannot overwrite it.
  const cachedEntitlement = await readEntitlement(context.database);
  const entitlement = await pTimeout(context.services.billing.getEntitlement(), {
    milliseconds: STORE_QUERY_TIMEOUT_MS,
    signal,
  });
  if (!isSameEntitlement(entitlement, cachedEntitlement)) {
    await cacheEntitlement(context, entitlement);
  }
  return entitlement;
}

export async function cacheEntitlement(
  { database, events }: AccountContext,
  entitlement: Entitlement | null,
): Promise<void> {
  await writeEntitlement(database, entitlement);
  events.emit('entitlementChanged');
}

/** Returns the store's entitlement, or the cached one if the store does not answer. */
export async function loadEntitlement(context: AccountContext): Promise<Entitlement | null> {
  await refreshEntitlement(context).catch(context.services.reportError);
  return readEntitlement(context.database);
}

function isSameEntitlement(first: Entitlement | null, second: Entitlement | null): boolean {
  return (
    first?.status === second?.status &&
    first?.plan === second?.plan &&
    first?.expiresAt === second?.expiresAt
  );
}
