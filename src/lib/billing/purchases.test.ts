import { NOW } from '../../../test/builders';
import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { setSubscription } from '../../../test/setSubscription';
import { readEntitlement } from '../../db/entitlement';
import { DAY_MS } from '../../domain/time';
import { purchasePlan, restoreSubscription } from './purchases';
import { STORE_PROMPT_TIMEOUT_MS } from './storeTimeouts';

let context: TestContext;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  context = await createTestContext();
  await setSubscription(context, 'expired');
});

describe('purchasePlan', () => {
  it('starts a 30-day trial on the first purchase', async () => {
    await setSubscription(context, 'none');

    await purchasePlan(context, 'monthly');

    expect(await readEntitlement(context.database)).toEqual({
      status: 'trial',
      plan: 'monthly',
      expiresAt: NOW + 30 * DAY_MS,
    });
  });

  it('starts a paid plan after an earlier subscription', async () => {
    await purchasePlan(context, 'quarterly');

    expect(await readEntitlement(context.database)).toMatchObject({
      status: 'active',
      plan: 'quarterly',
    });
  });

  it.each([
    ['cancelled', 'cancelled'],
    ['pending', 'pending'],
    ['timedOut', 'timeout'],
    ['unavailable', 'unavailable'],
  ] as const)(
    'keeps the entitlement when the outcome is %s',
    async (expectedOutcome, behaviour) => {
      await context.services.billing.setBehaviour(behaviour);

      const outcome = purchasePlan(context, 'yearly');
      await jest.advanceTimersByTimeAsync(STORE_PROMPT_TIMEOUT_MS);

      expect(await outcome).toBe(expectedOutcome);
      expect(await readEntitlement(context.database)).toMatchObject({ status: 'expired' });
    },
  );

  it('reports an unexpected store error as failed', async () => {
    const error = new Error('StoreKit failed');
    jest.spyOn(context.services.billing, 'purchase').mockRejectedValue(error);

    expect(await purchasePlan(context, 'yearly')).toBe('failed');
    expect(context.services.reportedErrors).toEqual([error]);
  });

  it('caches a purchase that completes after the timeout', async () => {
    const delayMs = 2 * STORE_PROMPT_TIMEOUT_MS;
    await context.services.billing.setSubscription('active');
    jest
      .spyOn(context.services.billing, 'purchase')
      .mockReturnValue(new Promise((resolve) => setTimeout(resolve, delayMs, 'purchased')));

    void purchasePlan(context, 'yearly');
    await jest.advanceTimersByTimeAsync(delayMs);

    expect(await readEntitlement(context.database)).toMatchObject({ status: 'active' });
  });
});

describe('restoreSubscription', () => {
  it('caches a subscription bought on another device', async () => {
    await context.services.billing.setSubscription('active');

    expect(await restoreSubscription(context)).toBe('subscribed');
    expect(await readEntitlement(context.database)).toMatchObject({ status: 'active' });
  });

  it('finds nothing to restore when the subscription has expired', async () => {
    expect(await restoreSubscription(context)).toBe('nothingToRestore');
  });

  it('keeps the entitlement when the store account has no subscription', async () => {
    await context.services.billing.setSubscription('none');

    await restoreSubscription(context);

    expect(await readEntitlement(context.database)).toMatchObject({ status: 'expired' });
  });
});
