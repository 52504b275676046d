import { screen } from 'expo-router/testing-library';
import { createTestApp } from '../createTestApp';
import { startTestSession } from '../logFixtures';
import { pressButton } from '../screenActions';

async function launchWithRenderError() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const { context, services, launchApp } = await createTestApp();
  await startTestSession(context);
  const isOnlineSpy = jest.spyOn(services.deviceStatus, 'isOnline').mockImplementation(() => {
    throw new Error('Simulated render failure');
  });
  await launchApp();
  return { services, isOnlineSpy };
}

it('shows the recovery screen after a render error', async () => {
  await launchWithRenderError();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('keeps timer alerts scheduled after a render error', async () => {
  const { services } = await launchWithRenderError();

  expect(await services.notifier.listAlerts()).toHaveLength(1);
});

it('returns to the running session on a retry', async () => {
  const { isOnlineSpy } = await launchWithRenderError();
  isOnlineSpy.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByText('Fishing now')).toBeOnTheScreen();
});
