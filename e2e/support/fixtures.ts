import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import assert from 'node:assert/strict';
import { signInTestAccount } from '../../dev/backend/testLogin';
import {
  createPresetEntitlement,
  getStoreAccountKey,
  type StoreAccount,
  type StoreBehaviour,
  type SubscriptionPreset,
} from '../../dev/billing/storeAccount';
import { seedAccount } from '../../dev/sampleData/seedAccount';
import type { Credentials } from '../../src/lib/auth/credentials';
import type { RecordsByType } from '../../test/logFixtures';
import { pushTestRecords } from './pushTestRecords';
import { waitForSampleSeason } from './waitForSampleSeason';

/** The fake store's state for signed-in pages. Set with `test.use`. */
interface Options {
  subscription: SubscriptionPreset;
  storeBehaviour: StoreBehaviour;
}

interface Fixtures {
  apiUrl: string;
  /** A new account, shared by every signed-in page of the test. */
  credentials: Credentials;
  /** Connects a context to the test server, and fails the test if one of its pages throws. */
  prepareDevice: (context: BrowserContext) => Promise<void>;
  /** Signs the page's context in without the UI, and opens Home. */
  openSignedIn: (page: Page) => Promise<Page>;
  /** `page`, open on Home in an empty account. */
  signedInPage: Page;
  /** Stores `records` in the account, and opens Home in `page`, which then syncs them. */
  openWithRecords: (records: RecordsByType) => Promise<void>;
  /** `page`, open on Home after the sample season has synced to it. */
  samplePage: Page;
  /** Opens Home in the same account, in a new context with its own database. */
  openSecondDevice: () => Promise<Page>;
}

function getServerUrl(variableName: 'E2E_APP_URL' | 'E2E_API_URL'): string {
  const url = process.env[variableName];
  assert(url, `${variableName} is not set: globalSetup.ts has not run`);
  return url;
}

/** Writes `items` once, not on every load, so that a sign-out or a purchase survives a reload. */
function setLocalStorage(context: BrowserContext, items: Record<string, object>): Promise<void> {
  const localStorage = Object.entries(items).map(([name, item]) => ({
    name,
    value: JSON.stringify(item),
  }));
  const origins = [{ origin: getServerUrl('E2E_APP_URL'), localStorage }];
  return context.setStorageState({ cookies: [], origins });
}

export const test = baseTest.extend<Options & Fixtures>({
  subscription: ['active', { option: true }],
  storeBehaviour: ['normal', { option: true }],

  baseURL: ({}, provide) => provide(getServerUrl('E2E_APP_URL')),
  apiUrl: ({}, provide) => provide(getServerUrl('E2E_API_URL')),
  credentials: async ({ apiUrl }, provide) => provide(await signInTestAccount(apiUrl)),

  prepareDevice: async ({ apiUrl }, provide) => {
    const pageErrors: Error[] = [];
    await provide(async (context) => {
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      await context.addInitScript((url) => {
        // A new page starts at about:blank, which has no localStorage.
        if (location.protocol === 'http:') localStorage.setItem('bankstick.dev.apiUrl', url);
      }, apiUrl);
    });
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  context: async ({ context, prepareDevice }, provide) => {
    await prepareDevice(context);
    await provide(context);
  },

  openSignedIn: ({ credentials, subscription, storeBehaviour }, provide) =>
    provide(async (page) => {
      const storeAccount: StoreAccount = {
        entitlement: createPresetEntitlement(subscription, Date.now()),
        behaviour: storeBehaviour,
      };
      await setLocalStorage(page.context(), {
        'bankstick.credentials': credentials,
        [getStoreAccountKey(credentials.user.email)]: storeAccount,
      });
      await page.goto('/');
      return page;
    }),

  signedInPage: async ({ page, openSignedIn }, provide) => provide(await openSignedIn(page)),

  openWithRecords: ({ page, apiUrl, credentials, openSignedIn }, provide) =>
    provide(async (records) => {
      await pushTestRecords(apiUrl, credentials, records);
      await openSignedIn(page);
    }),

  samplePage: async ({ page, apiUrl, credentials, openSignedIn }, provide) => {
    await seedAccount(apiUrl, credentials);
    await Promise.all([waitForSampleSeason(page), openSignedIn(page)]);
    await provide(page);
  },

  openSecondDevice: async ({ browser, openSignedIn, prepareDevice }, provide) => {
    const context = await browser.newContext();
    await prepareDevice(context);
    await provide(async () => openSignedIn(await context.newPage()));
    await context.close();
  },
});

export { expect };
