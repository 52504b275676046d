import { NOW } from '../../../test/builders';
import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { setSubscription } from '../../../test/setSubscription';
import { readEntitlement } from '../../db/entitlement';
import { SECOND_MS } from '../../domain/time';
import { startEntitlementRefresh } from './entitlementRefresh';
import { purchasePlan } from './purchases';
import { STORE_QUERY_TIMEOUT_MS } from './storeTimeouts';

let context: TestContext;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  context = await createTestContext();
});

async function readCachedStatus() {
  return (await readEntitlement(context.database))?.status;
}

it('caches the entitlement of the store at start', async () => {
  await context.services.billing.setSubscription('expired');

  startEntitlementRefresh(context);
  await jest.advanceTimersByTimeAsync(0);

  expect(await readCachedStatus()).toBe('expired');
});

describe('after start', () => {
  const onChange = jest.fn();

  beforeEach(async () => {
    startEntitlementRefresh(context);
    await jest.advanceTimersByTimeAsync(0);
    context.events.on('entitlementChanged', onChange.mockClear());
  });

  it.each(['foregrounded', 'reconnected'] as const)(
    'emits entitlementChanged when %s finds a change',
    async (eventName) => {
      await context.services.billing.setSubscription('expired');

      context.events.emit(eventName);
      await jest.advanceTimersByTimeAsync(0);

      expect(onChange).toHaveBeenCalledTimes(1);
    },
  );

  it('emits nothing when the entitlement is unchanged', async () => {
    context.events.emit('foregrounded');
    await jest.advanceTimersByTimeAsync(0);

    expect(onChange).not.toHaveBeenCalled();
  });
});

it.each(['unavailable', 'timeout'] as const)(
  'keeps the last entitlement when the store behaviour is %s',
  async (behaviour) => {
    await context.services.billing.setBehaviour(behaviour);

    startEntitlementRefresh(context);
    await jest.advanceTimersByTimeAsync(STORE_QUERY_TIMEOUT_MS);

    expect(context.services.reportedErrors).toHaveLength(1);
    expect(await readCachedStatus()).toBe('active');
  },
);

it('stops without waiting for a slow store or reporting an error', async () => {
  await context.services.billing.setBehaviour('timeout');
  const stopRefresh = startEntitlementRefresh(context);
  await jest.advanceTimersByTimeAsync(0);

  await stopRefresh();

  expect(context.services.reportedErrors).toEqual([]);
});

it('does not overwrite a purchase with a response that predates it', async () => {
  await setSubscription(context, 'none');
  jest
    .spyOn(context.services.billing, 'getEntitlement')
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, SECOND_MS, null)));
  startEntitlementRefresh(context);
  await jest.advanceTimersByTimeAsync(0);

  await purchasePlan(context, 'yearly');
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  expect(await readCachedStatus()).toBe('trial');
});
