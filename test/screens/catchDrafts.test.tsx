import { screen } from 'expo-router/testing-library';
import { writeLog } from '../../src/lib/log/writeLog';
import { createCatchEntryApp } from '../catchScreens';
import { advanceTime, killApp } from '../createTestApp';
import { pressButton, typeText } from '../screenActions';

async function openFormWithPhoto() {
  const app = await createCatchEntryApp();
  await app.openForm();
  await typeText('Weight in kg', '12.4');
  await pressButton('Library');
  return app;
}

function countFormPhotos() {
  return screen.queryAllByRole('button', { name: /^Remove photo/ }).length;
}

describe('photos', () => {
  it('stops at five', async () => {
    const { services } = await openFormWithPhoto();
    services.photoPicker.libraryUris = Array(5).fill('file:///cache/library.jpg');

    await pressButton('Library');

    expect(countFormPhotos()).toBe(5);
    expect(screen.queryByRole('button', { name: 'Library' })).not.toBeOnTheScreen();
  });

  it('offers Settings and the library when the camera is denied', async () => {
    const { services } = await openFormWithPhoto();
    services.photoPicker.cameraPermission = 'denied';

    await pressButton('Camera');

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Library' })).toBeEnabled();
  });

  it('deletes the file of a removed photo', async () => {
    const { services } = await openFormWithPhoto();

    await pressButton('Remove photo 1');

    expect(services.photoFiles.size).toBe(0);
  });

  it('stores no file when the picker returns after the form has closed', async () => {
    const { services } = await openFormWithPhoto();
    services.photoPicker.takePhoto = () =>
      new Promise((resolve) => setTimeout(resolve, 1000, ['file:///cache/camera.jpg']));
    await pressButton('Camera');

    await pressButton('Close');
    await advanceTime(1000);

    expect(services.photoFiles.size).toBe(0);
  });
});

describe('closing the form', () => {
  it('asks nothing when nothing was entered', async () => {
    const { services, openForm } = await createCatchEntryApp();
    await openForm();

    await pressButton('Close');

    expect(services.dialogs.confirmations).toEqual([]);
  });

  it('keeps the form when the confirmation is cancelled', async () => {
    const { services } = await openFormWithPhoto();
    services.dialogs.shouldConfirm = false;

    await pressButton('Close');

    expect(screen.getByLabelText('Weight in kg')).toHaveDisplayValue('12.4');
  });

  it('deletes the imported files on Discard', async () => {
    const { services } = await openFormWithPhoto();

    await pressButton('Close');

    expect(services.photoFiles.size).toBe(0);
  });

  it.each(['Close', 'Save catch'])('leaves no draft after %s', async (buttonName) => {
    await openFormWithPhoto();

    await pressButton(buttonName);

    expect(screen).toHavePathname('/');
    expect(screen.queryByText('Unsaved catch')).not.toBeOnTheScreen();
  });
});

describe('after an app kill', () => {
  it('leads from Home back to the half-filled form', async () => {
    const { launchApp } = await openFormWithPhoto();
    await killApp();

    await launchApp();
    await pressButton('Continue the unsaved catch');

    expect(screen.getByLabelText('Weight in kg')).toHaveDisplayValue('12.4');
    expect(countFormPhotos()).toBe(1);
  });

  it('recovers the photo of a camera that was open over an empty form', async () => {
    const { services, openForm, launchApp } = await createCatchEntryApp();
    services.photoPicker.takePhoto = () => new Promise(() => undefined);
    await openForm();
    await pressButton('Camera');
    await killApp();
    services.photoPicker.recoveredUris = ['file:///cache/camera.jpg'];

    await launchApp();
    await pressButton('Continue the unsaved catch');

    expect(countFormPhotos()).toBe(1);
  });

  it('deletes the files of a draft whose session has been deleted', async () => {
    const { context, services, rod, launchApp } = await openFormWithPhoto();
    await killApp();
    await writeLog(context, (writer) => writer.deleteRecords('session', [rod.sessionId]));

    await launchApp();

    expect(services.photoFiles.size).toBe(0);
  });
});
