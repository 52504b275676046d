import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants/theme';
import type { CatchPhoto } from '../../domain/session/sessionTimeline';
import { useFormatter } from '../../hooks/common/useFormatter';
import { formatCatchTitle } from '../../i18n/formats/catchFormats';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ScreenHeader } from '../common/ScreenHeader';
import { SharePhotoButton } from '../sharing/SharePhotoButton';

interface PhotoViewerControlsProps {
  photos: readonly CatchPhoto[];
  photoIndex: number;
  isZoomed: boolean;
  onIndexChange: (photoIndex: number) => void;
  onClose: () => void;
}

export function PhotoViewerControls({
  photos,
  photoIndex,
  isZoomed,
  onIndexChange,
  onClose,
}: PhotoViewerControlsProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const insets = useSafeAreaInsets();
  const photoCount = photos.length;
  const photo = photos[photoIndex];
  const catchRecord = photo?.catchRecord;

  return (
    <View style={[StyleSheet.absoluteFill, styles.controls]}>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <ScreenHeader
          navigation="close"
          onNavigate={onClose}
          actions={photo && <SharePhotoButton photo={photo} />}
          title={catchRecord && formatCatchTitle(catchRecord, formatter)}
          subtitle={
            catchRecord &&
            formatter.formatDate(catchRecord.at, 'dayTime', catchRecord.utcOffsetMinutes)
          }
        />
      </View>
      {photoCount > 1 && !isZoomed && (
        <View style={[styles.pager, { marginBottom: insets.bottom + spacing.lg }]}>
          <IconButton
            variant="outline"
            icon="chevron-back"
            label={t('catches.photos.previous')}
            isDisabled={photoIndex <= 0}
            onPress={() => onIndexChange(photoIndex - 1)}
          />
          <AppText variant="control" isTabular aria-live="polite">
            {t('catches.photos.position', { photoNumber: photoIndex + 1, photoCount })}
          </AppText>
          <IconButton
            variant="outline"
            icon="chevron-forward"
            label={t('catches.photos.next')}
            isDisabled={photoIndex >= photoCount - 1}
            onPress={() => onIndexChange(photoIndex + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  header: { backgroundColor: colors.scrim },
  pager: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: spacing.xl },
});
