import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share, ToastAndroid } from 'react-native';
import type { SharedCsvFile, SharedImage, Sharing } from '../services/sharing';
import { captureImage } from './captureImage';

export const sharing: Sharing = { captureImage, shareImage, shareCsvFile };

/** expo-sharing sends no text, and React Native's `Share` sends a file only on iOS. */
async function shareImage({ uri, fileName, caption }: SharedImage): Promise<void> {
  const file = prepareOutputFile(fileName);
  await new File(uri).copy(file);

  if (Platform.OS === 'ios') {
    await Share.share({ url: file.uri, message: caption?.text });
    return;
  }
  if (caption) {
    await setStringAsync(caption.text);
    // A system toast stays visible above the share sheet.
    ToastAndroid.show(caption.clipboardNotice, ToastAndroid.LONG);
  }
  await shareAsync(file.uri, { mimeType: 'image/jpeg' });
}

async function shareCsvFile({ fileName, text }: SharedCsvFile): Promise<void> {
  const file = prepareOutputFile(fileName);
  file.create();
  // Writing bytes keeps the byte order mark independent of native string conversion.
  file.write(new TextEncoder().encode(text));
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

/** The receiving app can read a file after the sheet closes, so it is deleted by the next share. */
function prepareOutputFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}
