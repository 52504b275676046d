import type { FakeBilling } from '../dev/billing/fakeBilling';
import type { SubscriptionPreset } from '../dev/billing/storeAccount';
import type { AccountContext } from '../src/lib/account/accountContext';
import { refreshEntitlement } from '../src/lib/billing/entitlementRefresh';

/** Changes the subscription in the fake store and in the device's cache. */
export async function setSubscription(
  context: AccountContext & { services: { billing: FakeBilling } },
  preset: SubscriptionPreset,
): Promise<void> {
  await context.services.billing.setSubscription(preset);
  await refreshEntitlement(context);
}
