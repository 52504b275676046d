import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../constants/theme';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { Icon } from '../common/Icon';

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
  const { data: uri } = usePhotoUri(photoId);
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={photoId}
          alt={label}
          contentFit={contentFit}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" color={colors.textMuted} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.water,
  },
});
