import type { SqlExecutor } from '../../db/database';
import { readEntitlement } from '../../db/entitlement';
import { canEditSession, hasFullAccess } from '../../domain/billing/access';
import { RuleError } from '../../domain/errors';
import type { Session } from '../../domain/records';

export async function assertFullAccess(executor: SqlExecutor): Promise<void> {
  if (!hasFullAccess(await readEntitlement(executor))) {
    throw new RuleError('subscriptionRequired', 'The entitlement status must be trial or active');
  }
}

export async function assertSessionEditable(
  executor: SqlExecutor,
  session: Session,
  actionAt: number,
): Promise<void> {
  if (!canEditSession(await readEntitlement(executor), session, actionAt)) {
    throw new RuleError('subscriptionRequired', `Session ${session.id} is read-only`);
  }
}
