import mitt from 'mitt';
import type { Services } from '../../src/services/services';
import { createFakeBilling } from './fakeBilling';
import { STORE_BEHAVIOURS, SUBSCRIPTION_PRESETS } from './storeAccount';

/** One item of a developer menu. */
export interface BillingControl {
  label: string;
  applyChange: () => void;
}

/** Returns `services` with the fake store, and passes that store's controls to `showControls`. */
export function addFakeBilling(
  services: Omit<Services, 'billing'>,
  showControls: (controls: BillingControl[]) => void,
): Services {
  const { secureStore, deviceStatus, dialogs, reportError } = services;
  const billing = createFakeBilling(secureStore, { languageTag: services.getLanguageTags()[0] });
  const storeEvents = mitt<{ changed: undefined }>();

  function createControl(label: string, changeStore: () => Promise<void>): BillingControl {
    return {
      label,
      applyChange: () => void changeStore().then(() => storeEvents.emit('changed'), reportError),
    };
  }

  /** A real subscription changes in the store's own app, so a change counts as a return from it. */
  function subscribeToForeground(listener: () => void): () => void {
    const unsubscribe = deviceStatus.subscribeToForeground(listener);
    storeEvents.on('changed', listener);
    return () => {
      unsubscribe();
      storeEvents.off('changed', listener);
    };
  }

  async function openSubscriptionManagement(): Promise<void> {
    await billing.openSubscriptionManagement();
    dialogs.showAlert({
      title: 'Fake store',
      message: 'Change the subscription in the developer menu.',
      confirmLabel: 'OK',
    });
  }

  showControls([
    ...SUBSCRIPTION_PRESETS.map((preset) =>
      createControl(`Subscription: ${preset}`, () => billing.setSubscription(preset)),
    ),
    ...STORE_BEHAVIOURS.map((behaviour) =>
      createControl(`Store: ${behaviour}`, () => billing.setBehaviour(behaviour)),
    ),
  ]);

  return {
    ...services,
    billing: { ...billing, openSubscriptionManagement },
    deviceStatus: { ...deviceStatus, subscribeToForeground },
  };
}
