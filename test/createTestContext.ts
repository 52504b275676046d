import { writeEntitlement } from '../src/db/entitlement';
import { createI18n } from '../src/i18n/createI18n';
import { openAccountContext } from '../src/lib/account/accountContext';
import { buildCredentials, buildEntitlement, NOW } from './builders';
import { createTestServices } from './createTestServices';

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;

/** A subscribed account on real SQLite, with no background task. `clock.now` is its time. */
export async function createTestContext({
  services = createTestServices(),
  credentials = buildCredentials(),
} = {}) {
  const clock = { now: NOW };
  const clockServices = { ...services, getCurrentTime: () => clock.now };
  const context = await openAccountContext(clockServices, createI18n('en'), credentials);
  await writeEntitlement(context.database, buildEntitlement());
  return { ...context, services: clockServices, clock };
}
