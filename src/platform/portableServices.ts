import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import type { Services } from '../services/services';
import { databaseFiles } from './databaseFiles';
import { playHaptic } from './haptics';
import { locator } from './locator';
import { photoPicker } from './photoPicker';
import { reportError } from './reportError';

/** The services whose libraries run on every platform that Expo supports. */
export const portableServices = {
  getCurrentTime: (): number => Date.now(),
  createId: randomUUID,
  hashText: (text: string): Promise<string> =>
    digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  getLanguageTags: (): string[] => getLocales().map(({ languageTag }) => languageTag),
  reportError,
  playHaptic,
  databaseFiles,
  locator,
  photoPicker,
} satisfies Partial<Services>;
