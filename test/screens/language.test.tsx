import { screen } from 'expo-router/testing-library';
import { updateSettings } from '../../src/lib/settings/updateSettings';
import { createTestApp, renderApp } from '../createTestApp';
import { createTestServices } from '../createTestServices';
import { pressButton, pressRadio } from '../screenActions';

it('shows sign-in in the device’s language', async () => {
  await renderApp({ ...createTestServices(), getLanguageTags: () => ['fr-BE'] });

  expect(await screen.findByRole('button', { name: 'Recevoir un code' })).toBeOnTheScreen();
});

it('defaults to the device’s language in a signed-in account', async () => {
  const { services } = await createTestApp();

  await renderApp({ ...services, getLanguageTags: () => ['de-AT'] });

  expect(await screen.findByRole('button', { name: 'Neue Session' })).toBeOnTheScreen();
});

it('prefers the saved language to the device’s', async () => {
  const { context, services } = await createTestApp();
  await updateSettings(context, { locale: 'nl' });

  await renderApp({ ...services, getLanguageTags: () => ['de-AT'] });

  expect(await screen.findByRole('button', { name: 'Nieuwe sessie' })).toBeOnTheScreen();
});

it('translates Settings as soon as a language is picked', async () => {
  const { launchApp } = await createTestApp();
  await launchApp('/settings');

  await pressButton(/Language/);
  await pressRadio(/Polski/);

  expect(screen.getByText('Jednostki i język')).toBeOnTheScreen();
});

it('translates a screen that was mounted before the language changed', async () => {
  const { launchApp } = await createTestApp();
  await launchApp();
  await pressButton('Settings');

  await pressButton(/Language/);
  await pressRadio(/Română/);
  await pressButton('Înapoi');

  expect(screen.getByRole('button', { name: 'Partidă nouă' })).toBeOnTheScreen();
});
