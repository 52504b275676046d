import { useRef, useState, type ReactElement } from 'react';
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../../constants/theme';
import type { CatchPhoto } from '../../domain/session/sessionTimeline';
import { useFormatter } from '../../hooks/common/useFormatter';
import { formatCatchTitle } from '../../i18n/formats/catchFormats';
import { ScreenModal } from '../common/ScreenModal';
import { PhotoViewerControls } from './PhotoViewerControls';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  photos: readonly CatchPhoto[];
  initialPhotoId: string;
  onClose: () => void;
}

/** Pages through `photos` on the whole screen. It is open while mounted. */
export function PhotoViewer({ photos, initialPhotoId, onClose }: PhotoViewerProps): ReactElement {
  const formatter = useFormatter();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<CatchPhoto>>(null);
  const [initialIndex] = useState(() =>
    photos.findIndex(({ photoId }) => photoId === initialPhotoId),
  );
  const [photoIndex, setPhotoIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setPhotoIndex(Math.round(nativeEvent.contentOffset.x / width));
  }

  function scrollToPhoto(index: number): void {
    listRef.current?.scrollToIndex({ index, animated: !isMotionReduced });
  }

  return (
    <ScreenModal transparent animationType="fade" onRequestClose={() => onClose()}>
      <GestureHandlerRootView onAccessibilityEscape={onClose} style={styles.viewer}>
        <FlatList
          ref={listRef}
          horizontal
          pagingEnabled
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          data={photos}
          keyExtractor={({ photoId }) => photoId}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
          onScroll={handleScroll}
          renderItem={({ item }) => (
            <ZoomablePhoto
              photoId={item.photoId}
              label={formatCatchTitle(item.catchRecord, formatter)}
              isZoomed={isZoomed}
              onZoomChange={setIsZoomed}
            />
          )}
        />
        <PhotoViewerControls
          photos={photos}
          photoIndex={photoIndex}
          isZoomed={isZoomed}
          onIndexChange={scrollToPhoto}
          onClose={onClose}
        />
      </GestureHandlerRootView>
    </ScreenModal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.background },
});
