import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, Share, ToastAndroid, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { sharing } from './sharing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: class {
    create = jest.fn();
  },
  File: class {
    uri = 'file:///cache/shared/catch.jpg';
    copy = jest.fn();
  },
}));

const VIEW = {} as View;
const OUTPUT_URI = 'file:///cache/shared/catch.jpg';
const IMAGE = {
  uri: 'file:///tmp/capture.jpg',
  fileName: 'catch.jpg',
  caption: { text: '12.4 kg', clipboardNotice: 'Caption copied' },
};

afterEach(() => jest.restoreAllMocks());

it.each([
  { platform: 'ios', pixelRatio: 3, width: 360, height: 450 },
  { platform: 'ios', pixelRatio: 2, width: 540, height: 675 },
  { platform: 'android', pixelRatio: 2.625, width: 1080, height: 1350 },
] as const)(
  'requests 1080 × 1350 pixels as $width × $height on $platform at density $pixelRatio',
  async ({ platform, pixelRatio, width, height }) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);

    await sharing.captureImage(VIEW);

    expect(captureRef).toHaveBeenLastCalledWith(VIEW, expect.objectContaining({ width, height }));
  },
);

it('turns the path of an iOS capture into a URI', async () => {
  jest.mocked(captureRef).mockResolvedValue('/private/var/capture.jpg');

  expect(await sharing.captureImage(VIEW)).toBe('file:///private/var/capture.jpg');
});

it('sends the caption with the image on iOS', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareImage(IMAGE);

  expect(share).toHaveBeenCalledWith({ url: OUTPUT_URI, message: '12.4 kg' });
});

it('sends the image and announces a copied caption on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const showToast = jest.spyOn(ToastAndroid, 'show').mockImplementation();

  await sharing.shareImage(IMAGE);

  expect(setStringAsync).toHaveBeenCalledWith('12.4 kg');
  expect(showToast).toHaveBeenCalledWith('Caption copied', ToastAndroid.LONG);
  expect(shareAsync).toHaveBeenCalledWith(OUTPUT_URI, { mimeType: 'image/jpeg' });
});
