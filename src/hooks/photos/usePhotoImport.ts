import { useEffect, useEffectEvent, useState } from 'react';
import { MAX_PHOTO_COUNT } from '../../domain/limits';
import { deleteUnsavedPhotoFiles, importPhotos } from '../../lib/catches/catchPhotos';
import { useAccountContext } from '../account/useAccount';
import { useLogMutation } from '../log/useLogMutation';

interface PhotoImportOptions {
  photoIds: string[];
  onChange: (photoIds: string[]) => void;
  /** Awaited before a picker opens, because Android can kill the app while one is open. */
  onBeforePicker: () => Promise<void>;
  /** Whether a picker was open when the app was killed. Read once, on mount. */
  shouldRecoverPhotos: boolean;
}

export interface PhotoImport {
  /** The photo list must not be changed or saved while this is true. */
  isImporting: boolean;
  isCameraDenied: boolean;
  takePhoto: () => void;
  pickPhotos: () => void;
  removePhoto: (photoId: string) => void;
}

/** Edits a form's photo list, and adds or deletes the matching files in the photo store. */
export function usePhotoImport({
  photoIds,
  onChange,
  onBeforePicker,
  shouldRecoverPhotos,
}: PhotoImportOptions): PhotoImport {
  const context = useAccountContext();
  const { photoPicker, reportError } = context.services;
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const remainingCount = MAX_PHOTO_COUNT - photoIds.length;

  const copyMutation = useLogMutation(importPhotos);
  const pickerMutation = useLogMutation(async (_context, openPicker: () => Promise<string[]>) => {
    await onBeforePicker();
    return openPicker();
  });

  function copyPhotos(uris: string[]): void {
    copyMutation.mutate(uris.slice(0, remainingCount), {
      onSuccess: (importedIds) => onChange([...photoIds, ...importedIds]),
    });
  }

  // `onSuccess` is skipped after an unmount, so a form that was closed meanwhile stores no file.
  function importFromPicker(openPicker: () => Promise<string[]>): void {
    pickerMutation.mutate(openPicker, { onSuccess: copyPhotos });
  }

  async function openCamera(): Promise<string[]> {
    const isGranted = (await photoPicker.requestCameraPermission()) === 'granted';
    setIsCameraDenied(!isGranted);
    return isGranted ? photoPicker.takePhoto() : [];
  }

  const recoverPhotos = useEffectEvent(() => {
    if (shouldRecoverPhotos) importFromPicker(photoPicker.recoverPhotos);
  });
  useEffect(() => recoverPhotos(), []);

  function removePhoto(photoId: string): void {
    onChange(photoIds.filter((id) => id !== photoId));
    deleteUnsavedPhotoFiles(context, [photoId]).catch(reportError);
  }

  return {
    isImporting: pickerMutation.isPending || copyMutation.isPending,
    isCameraDenied,
    takePhoto: () => importFromPicker(openCamera),
    pickPhotos: () => importFromPicker(() => photoPicker.pickPhotos(remainingCount)),
    removePhoto,
  };
}
