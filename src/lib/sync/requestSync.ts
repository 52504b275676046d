import pTimeout from 'p-timeout';
import { clearRejections } from '../../db/sync/syncMeta';
import type { AccountContext } from '../account/accountContext';

/** Requests a run that also retries the records that the server rejected. */
export async function requestFullSync({ database, events }: AccountContext): Promise<void> {
  await clearRejections(database);
  events.emit('syncRequested');
}

/** Requests a run. Resolves when a run ends, in success or failure, or after `timeoutMs`. */
export async function waitForSync(
  { events, services, syncStore }: AccountContext,
  timeoutMs: number,
): Promise<void> {
  if (!services.deviceStatus.isOnline()) return;
  const runEnd = new Promise<void>((resolve) => {
    const unsubscribe = syncStore.subscribe(({ isRunning }) => {
      if (isRunning) return;
      unsubscribe();
      resolve();
    });
  });
  events.emit('syncRequested');
  await pTimeout(runEnd, { milliseconds: timeoutMs, message: false });
}
