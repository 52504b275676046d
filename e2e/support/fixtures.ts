import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import assert from 'node:assert/strict';
import { signInTestAccount } from '../../dev/backend/testLogin';
import { seedAccount } from '../../dev/sampleData/seedAccount';
import type { Credentials } from '../../src/lib/auth/credentials';
import { waitForSampleSeason } from './waitForSampleSeason';

interface Fixtures {
  apiUrl: string;
  /** A new account, shared by every signed-in page of the test. */
  credentials: Credentials;
  /** Connects a context to the test server, and fails the test if one of its pages throws. */
  prepareDevice: (context: BrowserContext) => Promise<void>;
  /** `page`, open on Home in an empty account. */
  signedInPage: Page;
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

/** Stores `credentials` once, not on every load, so that a sign-out survives a reload. */
async function openSignedIn(page: Page, credentials: Credentials): Promise<Page> {
  const localStorage = [{ name: 'bankstick.credentials', value: JSON.stringify(credentials) }];
  const origins = [{ origin: getServerUrl('E2E_APP_URL'), localStorage }];
  await page.context().setStorageState({ cookies: [], origins });
  await page.goto('/');
  return page;
}

export const test = baseTest.extend<Fixtures>({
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

  signedInPage: async ({ page, credentials }, provide) =>
    provide(await openSignedIn(page, credentials)),

  samplePage: async ({ page, apiUrl, credentials }, provide) => {
    await seedAccount(apiUrl, credentials);
    await Promise.all([waitForSampleSeason(page), openSignedIn(page, credentials)]);
    await provide(page);
  },

  openSecondDevice: async ({ browser, credentials, prepareDevice }, provide) => {
    const context = await browser.newContext();
    await prepareDevice(context);
    await provide(async () => openSignedIn(await context.newPage(), credentials));
    await context.close();
  },
});

export { expect };
