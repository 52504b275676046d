import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CatchPhoto } from '../../domain/session/sessionTimeline';
import { usePhotoFile } from '../../hooks/photos/usePhotoFile';
import { useShareImage } from '../../hooks/sharing/useSharing';
import { createImageFileName } from '../../lib/sharing/fileNames';
import { IconButton } from '../common/IconButton';

/** Shares the stored file, which has had no metadata since its import. */
export function SharePhotoButton({ photo }: { photo: CatchPhoto }): ReactElement | null {
  const { t } = useTranslation();
  const photoFile = usePhotoFile(photo.photoId);
  const { mutate: shareImage, isPending } = useShareImage();
  if (photoFile.status !== 'available') return null;

  const { at, utcOffsetMinutes } = photo.catchRecord;
  const fileName = createImageFileName('photo', at, utcOffsetMinutes);
  return (
    <IconButton
      icon="share-outline"
      label={t('sharing.sharePhoto')}
      isDisabled={isPending}
      onPress={() => shareImage({ uri: photoFile.uri, fileName })}
    />
  );
}
