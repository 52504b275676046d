import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import type { Billing } from '../services/billing';
import { createStoreKitBilling, type StoreKitModule } from './storeKitBilling';
import { createUnavailableBilling } from './unavailableBilling';

export function createPhoneBilling(): Billing {
  return Platform.OS === 'ios'
    ? createStoreKitBilling(requireNativeModule<StoreKitModule>('StoreKit'))
    : createUnavailableBilling();
}
