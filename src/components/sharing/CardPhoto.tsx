import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { usePhotoFile } from '../../hooks/photos/usePhotoFile';
import { EdgeFade } from '../common/EdgeFade';
import { CARD_HEADER_HEIGHT, CardBackdrop } from './CardBackdrop';

interface CardPhotoProps {
  photoId: string;
  /** Drawn while the photo downloads, and if it is unavailable. */
  fallback: ReactElement;
  onSettled?: () => void;
}

export function CardPhoto({ photoId, fallback, onSettled }: CardPhotoProps): ReactElement {
  const photoFile = usePhotoFile(photoId);
  const [hasDecodingFailed, setHasDecodingFailed] = useState(false);
  const uri = photoFile.status === 'available' && !hasDecodingFailed ? photoFile.uri : null;
  const isUnavailable = uri === null && photoFile.status !== 'loading';

  useEffect(() => {
    if (isUnavailable) onSettled?.();
  }, [isUnavailable, onSettled]);

  if (uri === null) return fallback;
  return (
    <CardBackdrop>
      <Image
        source={{ uri }}
        fadeDuration={0}
        onLoad={onSettled}
        onError={() => setHasDecodingFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      <EdgeFade edge="top" height={2 * CARD_HEADER_HEIGHT} opacity={0.8} />
    </CardBackdrop>
  );
}
