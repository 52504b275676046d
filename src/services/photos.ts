import type { PermissionStatus } from './permissions';

/** Every URI is that of a temporary JPEG, resized and re-encoded so that it holds no metadata. */
export interface PhotoPicker {
  requestCameraPermission: () => Promise<PermissionStatus>;
  /** Returns one URI, or none if the angler cancels. */
  takePhoto: () => Promise<string[]>;
  pickPhotos: (maxCount: number) => Promise<string[]>;
  /** Returns the result of a picker that was open when Android killed the app. */
  recoverPhotos: () => Promise<string[]>;
}

/** One account's photo files. A path is derived from the photo's id and is never stored. */
export interface PhotoStore {
  copyFile: (photoId: string, sourceUri: string) => Promise<void>;
  writeFile: (photoId: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Returns null if this device does not hold the file. */
  findUri: (photoId: string) => Promise<string | null>;
  appendToForm: (form: FormData, fieldName: string, photoId: string) => Promise<void>;
  /** Succeeds if the file does not exist. */
  deleteFile: (photoId: string) => Promise<void>;
  deleteAllFiles: () => Promise<void>;
}
