import { registerDevMenuItems } from 'expo-dev-client';
import { reportError } from '../../src/platform/reportError';
import type { BillingControl } from '../billing/addFakeBilling';

/** Adds `controls` to the development client's menu, which opens when the phone is shaken. */
export function showBillingMenu(controls: BillingControl[]): void {
  const menuItems = controls.map(({ label, applyChange }) => ({
    name: label,
    callback: applyChange,
    shouldCollapse: true,
  }));
  registerDevMenuItems(menuItems).catch(reportError);
}
