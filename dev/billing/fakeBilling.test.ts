import { DAY_MS } from '../../src/domain/time';
import { writeCredentials } from '../../src/lib/auth/credentials';
import type { SecureStore } from '../../src/services/device';
import { buildCredentials, NOW } from '../../test/builders';
import { createFakeSecureStore } from '../../test/fakes/fakeSecureStore';
import { createFakeBilling } from './fakeBilling';

let secureStore: SecureStore;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  secureStore = createFakeSecureStore();
});

async function createSignedInBilling(email: string) {
  await writeCredentials(secureStore, buildCredentials({ user: { id: email, email } }));
  return createFakeBilling(secureStore);
}

it('starts the demo login with an active plan', async () => {
  const billing = await createSignedInBilling('demo@bankstick.test');

  expect(await billing.getEntitlement()).toMatchObject({ status: 'active' });
});

it('formats prices for the language tag', async () => {
  const [monthlyPlan] = await createFakeBilling(secureStore, { languageTag: 'de-DE' }).getPlans();

  expect(monthlyPlan.displayPrice).toBe('3,99\u00A0€');
});

describe('after a purchase', () => {
  const BUYER_EMAIL = 'buyer@bankstick.test';

  beforeEach(async () => {
    const billing = await createSignedInBilling(BUYER_EMAIL);
    await billing.purchase('yearly');
  });

  it('keeps the trial across launches', async () => {
    const billing = await createSignedInBilling(BUYER_EMAIL);

    expect(await billing.getEntitlement()).toMatchObject({ status: 'trial' });
  });

  it('has no entitlement for another address', async () => {
    const billing = await createSignedInBilling('other@bankstick.test');

    expect(await billing.getEntitlement()).toBeNull();
  });

  it('expires the trial after 30 days', async () => {
    const billing = await createSignedInBilling(BUYER_EMAIL);

    jest.setSystemTime(NOW + 30 * DAY_MS);

    expect(await billing.getEntitlement()).toMatchObject({ status: 'expired' });
  });
});
