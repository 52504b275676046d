import { screen } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';
import { renderApp } from '../createTestApp';
import { createTestServices } from '../createTestServices';

/** The URL of every route file, so that a route missing from the root layout's guard fails here. */
const ROUTE_URLS = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((filePath) => filePath.endsWith('.tsx') && !/_layout|not-found/.test(filePath))
  .map((filePath) => `/${filePath.replace(/\(\w+\)\/|(index)?\.tsx$/g, '')}`);

it.each(ROUTE_URLS)('shows Sign-in for a link to %s while signed out', async (url) => {
  await renderApp(createTestServices(), url);

  expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
});
