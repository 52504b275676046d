import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { colors } from '../../constants/theme';
import { useZoomGesture } from '../../hooks/photos/useZoomGesture';
import { PhotoImage } from './PhotoImage';

interface ZoomablePhotoProps {
  photoId: string;
  label: string;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** One window-sized page of the photo viewer. */
export function ZoomablePhoto({
  photoId,
  label,
  isZoomed,
  onZoomChange,
}: ZoomablePhotoProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const { gesture, animatedStyle } = useZoomGesture({ width, height, isZoomed, onZoomChange });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.page, { width, height }]}>
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
          <PhotoImage photoId={photoId} label={label} contentFit="contain" style={styles.photo} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
  photo: { flex: 1, backgroundColor: colors.transparent },
});
