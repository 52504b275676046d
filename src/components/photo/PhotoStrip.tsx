import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import type { CatchPhoto } from '../../domain/session/sessionTimeline';
import { useFormatter } from '../../hooks/common/useFormatter';
import { AppPressable } from '../common/AppPressable';
import { SectionHeader } from '../common/SectionHeader';
import { PhotoImage } from './PhotoImage';

const THUMBNAIL_SIZE = { width: 128, height: 96 };

interface PhotoStripProps {
  photos: readonly CatchPhoto[];
  onPhotoPress: (photoId: string) => void;
}

/** A titled row of thumbnails that scrolls through the screen's margins. */
export function PhotoStrip({ photos, onPhotoPress }: PhotoStripProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const photoCount = photos.length;

  return (
    <>
      <SectionHeader label={t('catches.photos.heading')} value={formatNumber(photoCount)} />
      <FlatList
        horizontal
        data={photos}
        keyExtractor={({ photoId }) => photoId}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.content}
        renderItem={({ item: { photoId }, index }) => (
          <AppPressable
            aria-label={t('catches.photos.open', { photoNumber: index + 1, photoCount })}
            onPress={() => onPhotoPress(photoId)}
          >
            <PhotoImage photoId={photoId} style={styles.thumbnail} />
          </AppPressable>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  thumbnail: { ...THUMBNAIL_SIZE, borderRadius: radii.photo },
});
