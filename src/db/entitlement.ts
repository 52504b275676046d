import type { Entitlement } from '../domain/billing/access';
import type { SqlExecutor } from './database';
import { readDeviceState, writeDeviceState } from './deviceState';

const STATE_KEY = 'entitlement';

/** Returns the last entitlement that the store reported. */
export function readEntitlement(executor: SqlExecutor): Promise<Entitlement | null> {
  return readDeviceState(executor, STATE_KEY);
}

export function writeEntitlement(
  executor: SqlExecutor,
  entitlement: Entitlement | null,
): Promise<void> {
  return writeDeviceState(executor, STATE_KEY, entitlement);
}
