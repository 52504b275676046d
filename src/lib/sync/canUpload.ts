import type { SqlExecutor } from '../../db/database';
import { readEntitlement } from '../../db/entitlement';
import { hasFullAccess } from '../../domain/billing/access';

/** Uploads need a subscription. Downloads do not. */
export async function canUpload(executor: SqlExecutor): Promise<boolean> {
  return hasFullAccess(await readEntitlement(executor));
}
