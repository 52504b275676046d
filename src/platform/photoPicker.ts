import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { PhotoPicker } from '../services/photos';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.85;

export const photoPicker: PhotoPicker = {
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).status,

  takePhoto: async () =>
    encodeAssets(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })),

  // The system's photo picker needs no permission.
  async pickPhotos(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return encodeAssets(result);
  },

  async recoverPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result === null) return [];
    if ('code' in result)
      throw new Error(`The image picker failed with ${result.code}: ${result.message}`);
    return encodeAssets(result);
  },
};

/** One image at a time, because a decoded camera image can take 200 MB. */
async function encodeAssets({ assets }: ImagePicker.ImagePickerResult): Promise<string[]> {
  const uris: string[] = [];
  for (const asset of assets ?? []) uris.push(await encodeJpeg(asset));
  return uris;
}

/** Re-encoding drops every EXIF tag, the GPS position included. */
async function encodeJpeg({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> {
  const manipulator = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    manipulator.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await manipulator.renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image.release();
    manipulator.release();
  }
}
