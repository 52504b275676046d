import { screen } from 'expo-router/testing-library';
import type { CatchInput } from '../../src/domain/catches/catchForm';
import { importPhotos } from '../../src/lib/catches/catchPhotos';
import { updateSettings } from '../../src/lib/settings/updateSettings';
import { insertCatch } from '../catchFixtures';
import { createEndedSessionApp } from '../catchScreens';
import { pressButton, typeText } from '../screenActions';
import { setSubscription } from '../setSubscription';

/** A device that holds one catch, with one photo. */
async function createCatchApp(overrides: Partial<CatchInput> = {}) {
  const app = await createEndedSessionApp();
  const photoIds = await importPhotos(app.context, ['file:///cache/carp.jpg']);
  const catchRecord = await insertCatch(app.context, { rodId: app.rodId, photoIds, ...overrides });
  return { ...app, catchRecord, openCatch: () => app.launchApp(`/catch/${catchRecord.id}`) };
}

it('shows the bait of the cast, not the later bait of the rod', async () => {
  const { openCatch } = await createCatchApp();

  await openCatch();

  expect(screen.getByText('Pink pop-up')).toBeOnTheScreen();
});

it('opens the photo on the whole screen', async () => {
  const { openCatch } = await createCatchApp();
  await openCatch();

  await pressButton('View the photo full screen');

  expect(screen.getByRole('heading', { name: 'Common carp · 10.0 kg' })).toBeOnTheScreen();
});

it('reads 27 lb 6 oz back as typed', async () => {
  const { context, openCatch } = await createCatchApp();
  await updateSettings(context, { unitWeight: 'lb' });
  await openCatch();

  await pressButton('Edit catch');
  await typeText('Pounds', '27');
  await typeText('Ounces', '6');
  await pressButton('Save catch');

  expect(screen.getAllByText('27 lb 6 oz')[0]).toBeOnTheScreen();
});

it('changes only the note, although the form rounds 9.07 kg to 20 lb', async () => {
  const { context, catchRecord, openCatch, listCatches } = await createCatchApp({ weightKg: 9.07 });
  await updateSettings(context, { unitWeight: 'lb' });
  await openCatch();

  await pressButton('Edit catch');
  await typeText('Note', 'Long fight');
  await pressButton('Save catch');

  expect(await listCatches()).toEqual([{ ...catchRecord, note: 'Long fight' }]);
});

it('keeps the file of a removed photo when the edit is discarded', async () => {
  const { services, openCatch } = await createCatchApp();
  await openCatch();

  await pressButton('Edit catch');
  await pressButton('Remove photo 1');
  await pressButton('Close');

  expect(services.photoFiles.size).toBe(1);
});

it('deletes the catch with its photo file', async () => {
  const { services, openCatch, listCatches } = await createCatchApp();
  await openCatch();

  await pressButton('Delete catch');

  expect(await listCatches()).toEqual([]);
  expect(services.photoFiles.size).toBe(0);
});

it('offers neither Edit nor Delete when the subscription has expired', async () => {
  const { context, openCatch } = await createCatchApp();
  await setSubscription(context, 'expired');

  await openCatch();

  expect(screen.getByText('Caught on')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Edit|Delete)/ })).not.toBeOnTheScreen();
});
