import type { View } from 'react-native';

/** In pixels. 4:5 is the tallest format that social feeds show uncropped. */
export const SHARED_IMAGE_SIZE = { width: 1080, height: 1350 } as const;

export interface SharedImage {
  /** A JPEG on this device. */
  uri: string;
  fileName: string;
  /** `clipboardNotice` is shown where `text` cannot accompany the file and is copied instead. */
  caption?: { text: string; clipboardNotice: string };
}

export interface SharedCsvFile {
  fileName: string;
  text: string;
}

/** The system share sheet. Dismissing the sheet is not an error. */
export interface Sharing {
  /** Returns the URI of a temporary JPEG of `view`, of exactly `SHARED_IMAGE_SIZE`. */
  captureImage: (view: View) => Promise<string>;
  shareImage: (image: SharedImage) => Promise<void>;
  shareCsvFile: (file: SharedCsvFile) => Promise<void>;
}
