import { StoreUnavailableError } from '../services/billing';
import { createUnavailableBilling } from './unavailableBilling';

const billing = createUnavailableBilling();

it('reports the store as unavailable instead of listing plans', async () => {
  await expect(billing.getPlans()).rejects.toThrow(StoreUnavailableError);
});

it('refuses a purchase', async () => {
  await expect(billing.purchase('yearly')).rejects.toThrow(StoreUnavailableError);
});

it('grants no entitlement', async () => {
  expect(await billing.getEntitlement()).toBeNull();
});
