import { screen } from 'expo-router/testing-library';
import type { SubscriptionPreset } from '../../dev/billing/storeAccount';
import { createTestApp } from '../createTestApp';
import { pressButton, returnToForeground } from '../screenActions';
import { setSubscription } from '../setSubscription';

async function launchWithSubscription(subscription: SubscriptionPreset, initialUrl: string) {
  const { context, services, launchApp } = await createTestApp();
  await setSubscription(context, subscription);
  await launchApp(initialUrl);
  return services;
}

describe('Home', () => {
  it.each([
    ['trialEnding', 'Your free month ends in 3 days.'],
    ['expired', 'Your subscription has ended, so your log is read-only.'],
    ['none', 'Choose a plan to start logging sessions.'],
  ] as const)('shows a notice for the subscription state %s', async (subscription, message) => {
    await launchWithSubscription(subscription, '/');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it.each(['trial', 'active'] as const)(
    'shows no notice for the subscription state %s',
    async (subscription) => {
      await launchWithSubscription(subscription, '/');

      expect(screen.queryByRole('button', { name: 'See plans' })).not.toBeOnTheScreen();
    },
  );

  it('stays open at a later launch with no entitlement', async () => {
    await launchWithSubscription('none', '/');

    expect(screen).toHavePathname('/');
  });

  it('shows an expiry that happened while the app was in the background', async () => {
    const services = await launchWithSubscription('active', '/');
    await services.billing.setSubscription('expired');

    await returnToForeground(services);

    expect(screen.getByText(/your log is read-only/)).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('shows the plan and the end of its term', async () => {
    await launchWithSubscription('active', '/settings');

    expect(screen.getByText('Yearly · Paid until 10 Oct 2027')).toBeOnTheScreen();
  });

  it('opens the store’s subscription management', async () => {
    const { billing } = await launchWithSubscription('active', '/settings');
    const openManagement = jest.spyOn(billing, 'openSubscriptionManagement');

    await pressButton('Manage subscription');

    expect(openManagement).toHaveBeenCalled();
  });
});
