import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../constants/theme';
import { usePhotoFile } from '../../hooks/photos/usePhotoFile';
import { PhotoPlaceholder } from './PhotoPlaceholder';

interface PhotoImageProps {
  photoId: string;
  /** Read by screen readers. Without it, the photo is decoration. */
  label?: string;
  contentFit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

export function PhotoImage({
  photoId,
  label,
  contentFit = 'cover',
  style,
}: PhotoImageProps): ReactElement {
  const photoFile = usePhotoFile(photoId);
  return (
    <View style={[styles.frame, style]}>
      {photoFile.status === 'available' ? (
        <Image
          source={{ uri: photoFile.uri }}
          recyclingKey={photoId}
          accessible={label !== undefined}
          alt={label}
          contentFit={contentFit}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <PhotoPlaceholder status={photoFile.status} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.water },
});
