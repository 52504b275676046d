import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { SHARED_IMAGE_SIZE } from '../services/sharing';

const JPEG_QUALITY = 0.92;

/** On iOS, view-shot takes the size in points instead of pixels, and returns a path, not a URI. */
export async function captureImage(view: View): Promise<string> {
  const isIos = Platform.OS === 'ios';
  const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
  const location = await captureRef(view, {
    format: 'jpg',
    quality: JPEG_QUALITY,
    width: SHARED_IMAGE_SIZE.width / pixelsPerUnit,
    height: SHARED_IMAGE_SIZE.height / pixelsPerUnit,
  });
  return isIos ? `file://${location}` : location;
}
