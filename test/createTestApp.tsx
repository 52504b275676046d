import { act, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { writeCredentials } from '../src/lib/auth/credentials';
import { ServicesContext } from '../src/services/ServicesContext';
import { buildCredentials, NOW } from './builders';
import { createTestContext } from './createTestContext';
import { createTestServices, type TestServices } from './createTestServices';

/** Each render can start a query whose result causes the next render. */
const SETTLE_RENDER_COUNT = 8;

/**
 * A signed-in device on Jest's fake clock, which starts at `NOW`. Arrange the log through
 * `context`, then call `launchApp`, which renders the real routes.
 */
export async function createTestApp() {
  jest.useFakeTimers({ now: NOW });
  const services = createTestServices();
  const credentials = buildCredentials();
  await writeCredentials(services.secureStore, credentials);
  const context = { ...(await createTestContext({ services, credentials })), services };
  return { context, services, launchApp: (initialUrl = '/') => renderApp(services, initialUrl) };
}

export async function renderApp(services: TestServices, initialUrl = '/') {
  function ServicesProvider({ children }: { children: ReactNode }) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }
  const view = renderRouter('./app', { initialUrl, wrapper: ServicesProvider });
  await advanceTime(0);
  return view;
}

/** Advances the fake clock, then lets the queries and renders that follow complete. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let renderIndex = 0; renderIndex < SETTLE_RENDER_COUNT; renderIndex++) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Drops everything that the app holds in memory. Call `launchApp` to open it again. */
export async function killApp() {
  screen.unmount();
  await advanceTime(0);
}
