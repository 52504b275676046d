import { fireEvent, screen, within } from 'expo-router/testing-library';
import { Image } from 'react-native';
import { OffscreenCard } from '../../src/components/sharing/OffscreenCard';
import { buildCast, buildCatch, buildPhoto, buildSession, buildSpot } from '../builders';
import { advanceTime, createTestApp, killApp } from '../createTestApp';
import { insertRecords } from '../logFixtures';
import { pressButton } from '../screenActions';

const SPOT = buildSpot({ name: 'Secret Lake' });
const SESSION = buildSession({
  spotId: SPOT.id,
  sector: 'Secret Bay',
  title: 'Secret Trip',
  rating: 5,
});
const CAST = buildCast({ sessionId: SESSION.id, rig: 'Secret Rig' });
const CATCH = buildCatch({ sessionId: SESSION.id, castId: CAST.id, note: 'Secret Note' });
const PHOTO = buildPhoto({ sessionId: SESSION.id, catchId: CATCH.id });
const CATCH_URL = `/catch/${CATCH.id}`;
const CAPTURE_WAIT_MS = 1000;

/** `imageTexts` receives the text of each card at the moment that it is captured. */
async function createSharingApp() {
  const app = await createTestApp();
  await insertRecords(app.context, {
    spot: [SPOT],
    session: [SESSION],
    cast: [CAST],
    catch: [CATCH],
  });
  const { sharing } = app.services;
  const imageTexts: string[] = [];
  sharing.captureImage = async () => {
    const texts = getOffscreenCard().getAllByText(/./, { includeHiddenElements: true });
    imageTexts.push(texts.map(({ props }) => props.children).join('\n'));
    return 'file:///cache/capture.jpg';
  };
  return { ...app, sharing, imageTexts };
}

function getOffscreenCard() {
  return within(screen.UNSAFE_getByType(OffscreenCard));
}

/** Presses the preview's Share button if the preview is open, and the header's otherwise. */
async function pressShare() {
  const [button] = screen.getAllByRole('button', { name: 'Share' }).reverse();
  fireEvent.press(button);
  await advanceTime(0);
  await advanceTime(CAPTURE_WAIT_MS);
}

async function enableOption(name: string) {
  await pressButton('Preview and share');
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', true);
  await advanceTime(0);
}

describe.each([
  { subject: 'session', url: `/session/${SESSION.id}` },
  { subject: 'catch', url: CATCH_URL },
  { subject: 'period', url: '/analytics' },
])('the $subject card', ({ url }) => {
  it('reveals no spot, setup, title or note in its image, caption or file name by default', async () => {
    const { launchApp, sharing, imageTexts } = await createSharingApp();
    await launchApp(url);

    await pressShare();

    expect(imageTexts).toEqual([expect.stringContaining('Common carp')]);
    expect(JSON.stringify([imageTexts, sharing.images])).not.toMatch(/secret/i);
  });

  it.each([
    { option: 'Spot name', shown: 'Secret Lake', hidden: /Secret (Rig|Note)|51\.69/ },
    { option: 'Setup', shown: 'Secret Rig', hidden: /Secret (Lake|Bay|Trip|Note)/ },
  ])('reveals only $shown when $option is switched on', async ({ option, shown, hidden }) => {
    const { launchApp, sharing, imageTexts } = await createSharingApp();
    await launchApp(url);
    await enableOption(option);

    await pressShare();

    expect(imageTexts[0]).toContain(shown);
    expect(sharing.images[0].caption?.text).toContain(shown);
    expect(JSON.stringify([imageTexts, sharing.images])).not.toMatch(hidden);
  });
});

it('remembers the preview’s options after a restart', async () => {
  const { launchApp } = await createSharingApp();
  await launchApp(CATCH_URL);
  await enableOption('Spot name');
  await killApp();
  await launchApp(CATCH_URL);

  await pressButton('Preview and share');

  expect(screen.getByRole('switch', { name: 'Spot name' })).toBeChecked();
});

it('ignores the remembered options when sharing with one tap', async () => {
  const { launchApp, sharing } = await createSharingApp();
  await launchApp(CATCH_URL);
  await enableOption('Spot name');
  await pressButton('Close');

  await pressShare();

  expect(sharing.images[0].caption?.text).not.toContain('Secret Lake');
});

it('captures a card only after its photo has loaded', async () => {
  const { context, launchApp, sharing } = await createSharingApp();
  await insertRecords(context, { photo: [PHOTO] });
  await context.photoStore.copyFile(PHOTO.id, 'file:///cache/camera.jpg');
  await launchApp(CATCH_URL);
  await pressShare();
  expect(sharing.images).toHaveLength(0);

  fireEvent(getOffscreenCard().UNSAFE_getByType(Image), 'load');
  await advanceTime(CAPTURE_WAIT_MS);

  expect(sharing.images).toHaveLength(1);
});

it('shares a card whose photo is still on another device', async () => {
  const { context, launchApp, sharing } = await createSharingApp();
  await insertRecords(context, { photo: [PHOTO] });
  await launchApp(CATCH_URL);

  await pressShare();

  expect(sharing.images).toHaveLength(1);
});

it('shares a photo alone from the viewer', async () => {
  const { context, launchApp, sharing } = await createSharingApp();
  await insertRecords(context, { photo: [PHOTO] });
  await context.photoStore.copyFile(PHOTO.id, 'file:///cache/camera.jpg');
  await launchApp(CATCH_URL);
  await pressButton('View the photo full screen');

  await pressButton('Share photo');

  const uri = await context.photoStore.findUri(PHOTO.id);
  expect(sharing.images).toEqual([{ uri, fileName: 'bankstick-photo-2026-10-09.jpg' }]);
});

it('reports a failed capture and offers Share again', async () => {
  const { launchApp, services, sharing } = await createSharingApp();
  sharing.captureImage = () => Promise.reject(new Error('The view cannot be captured'));
  await launchApp(CATCH_URL);

  await pressShare();

  expect(services.dialogs.alerts).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});
