import { screen } from 'expo-router/testing-library';
import type { StoreBehaviour, SubscriptionPreset } from '../../dev/billing/storeAccount';
import { SECOND_MS } from '../../src/domain/time';
import {
  STORE_PROMPT_TIMEOUT_MS,
  STORE_QUERY_TIMEOUT_MS,
} from '../../src/lib/billing/storeTimeouts';
import { advanceTime, createTestApp } from '../createTestApp';
import { pressButton, pressRadio } from '../screenActions';
import { setSubscription } from '../setSubscription';

async function openPaywall(subscription: SubscriptionPreset, behaviour: StoreBehaviour = 'normal') {
  const { context, services, launchApp } = await createTestApp();
  await setSubscription(context, subscription);
  await services.billing.setBehaviour(behaviour);
  await launchApp('/paywall');
  return services.billing;
}

it.each([
  ['none', 'Your first month is free', 'Start free month'],
  ['trialEnding', '3 days left in your free month', 'Manage subscription'],
  ['active', 'Everything is unlocked', 'Manage subscription'],
  ['expired', 'Pick up where you left off', 'Subscribe'],
] as const)(
  'shows the offer for the subscription state %s',
  async (subscription, headline, buttonName) => {
    await openPaywall(subscription);

    expect(screen.getByText(headline)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: buttonName })).toBeOnTheScreen();
  },
);

it('lists the store’s three prices, longest term first', async () => {
  await openPaywall('none');

  const prices = screen.getAllByText(/^€[\d.]+$/).flatMap((text) => text.children);

  expect(prices).toEqual(['€29.99', '€9.99', '€3.99']);
});

it('states the renewal terms of the selected plan', async () => {
  await openPaywall('none');

  await pressRadio(/3 months/);

  expect(screen.getByText(/€9.99 every 3 months from 9 Nov/)).toBeOnTheScreen();
});

describe('a purchase', () => {
  it('opens Home when it succeeds', async () => {
    await openPaywall('none');

    await pressButton('Start free month');

    expect(screen).toHavePathname('/');
  });

  it('switches a subscriber to the selected plan', async () => {
    const billing = await openPaywall('active');

    await pressRadio(/Monthly/);
    await pressButton('Switch plan');

    expect(await billing.getEntitlement()).toMatchObject({ plan: 'monthly' });
  });

  it.each([
    ['cancelled', /Purchase cancelled/],
    ['pending', /waiting for approval/],
    ['unavailable', /isn’t available/],
  ] as const)('explains the outcome %s', async (behaviour, message) => {
    const billing = await openPaywall('none');
    await billing.setBehaviour(behaviour);

    await pressButton('Start free month');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('opens Home when it is approved after pending', async () => {
    const billing = await openPaywall('none', 'pending');
    await pressButton('Start free month');

    await billing.setSubscription('trial');
    await advanceTime(5 * SECOND_MS);

    expect(screen).toHavePathname('/');
  });
});

describe('a purchase that the store does not answer', () => {
  beforeEach(async () => {
    const billing = await openPaywall('none');
    await billing.setBehaviour('timeout');
    await pressButton('Start free month');
  });

  it('keeps the button busy', () => {
    expect(screen.getByRole('button', { name: 'Start free month' })).toBeBusy();
  });

  it('can be retried after the timeout', async () => {
    await advanceTime(STORE_PROMPT_TIMEOUT_MS);

    expect(screen.getByText(/The store is taking too long/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start free month' })).toBeEnabled();
  });
});

describe('a restore', () => {
  it('opens Home when it finds a subscription', async () => {
    const billing = await openPaywall('none');
    await billing.setSubscription('active');

    await pressButton('Restore purchases');

    expect(screen).toHavePathname('/');
  });

  it('says when there is nothing to restore', async () => {
    await openPaywall('none');

    await pressButton('Restore purchases');

    expect(screen.getByText(/no current subscription to restore/)).toBeOnTheScreen();
  });
});

it('explains an unavailable store in place of the plans', async () => {
  await openPaywall('none', 'unavailable');

  expect(screen.getByText('The store isn’t available')).toBeOnTheScreen();
});

it('loads the plans on a retry after a timeout', async () => {
  const billing = await openPaywall('none', 'timeout');
  await advanceTime(STORE_QUERY_TIMEOUT_MS);
  await billing.setBehaviour('normal');

  await pressButton('Try again');

  expect(screen.getAllByRole('radio')).toHaveLength(3);
});

it.each([
  ['Terms of use', 'Paying and cancelling'],
  ['Privacy', 'What we store'],
])('opens %s', async (linkName, sectionTitle) => {
  await openPaywall('none');

  await pressButton(linkName);

  expect(screen.getByText(sectionTitle)).toBeOnTheScreen();
});
