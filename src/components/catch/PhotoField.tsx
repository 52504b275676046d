import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { MAX_PHOTO_COUNT } from '../../domain/limits';
import type { PhotoImport } from '../../hooks/photos/usePhotoImport';
import { useServices } from '../../services/ServicesContext';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Notice } from '../common/Notice';
import { SectionHeader } from '../common/SectionHeader';
import { Spinner } from '../common/Spinner';
import { PhotoImage } from '../photo/PhotoImage';

const COLUMN_COUNT = 4;
const TILE_HEIGHT = 80;

interface PhotoFieldProps {
  photoIds: readonly string[];
  photoImport: PhotoImport;
}

export function PhotoField({ photoIds, photoImport }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { isImporting, isCameraDenied, takePhoto, pickPhotos, removePhoto } = photoImport;
  const gridWidth = useWindowDimensions().width - 2 * spacing.lg;
  const width = Math.floor((gridWidth - (COLUMN_COUNT - 1) * spacing.sm) / COLUMN_COUNT);
  const photoCount = photoIds.length;

  return (
    <>
      <SectionHeader
        label={t('catches.photos.headingWithCount', { photoCount, maxPhotoCount: MAX_PHOTO_COUNT })}
      />
      <View style={styles.grid}>
        {photoIds.map((photoId, photoIndex) => (
          <View key={photoId} style={{ width }}>
            <PhotoImage photoId={photoId} style={styles.tile} />
            <AppPressable
              aria-label={t('catches.photos.remove', { photoNumber: photoIndex + 1 })}
              disabled={isImporting}
              onPress={() => removePhoto(photoId)}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" size={sizes.iconSmall} />
              </View>
            </AppPressable>
          </View>
        ))}
        {isImporting && (
          <View style={[styles.tile, styles.emptyTile, { width }]}>
            <Spinner label={t('catches.photos.importing')} />
          </View>
        )}
        {!isImporting && photoCount < MAX_PHOTO_COUNT && (
          <>
            <SourceTile
              icon="camera-outline"
              label={t('catches.photos.camera')}
              minWidth={width}
              onPress={takePhoto}
            />
            <SourceTile
              icon="images-outline"
              label={t('catches.photos.library')}
              minWidth={width}
              onPress={pickPhotos}
            />
          </>
        )}
      </View>
      {isCameraDenied && (
        <Notice
          title={t('catches.photos.cameraDeniedTitle')}
          message={t('catches.photos.cameraDeniedMessage')}
          action={{ label: t('common.openSettings'), onPress: openSystemSettings }}
        />
      )}
    </>
  );
}

interface SourceTileProps {
  icon: IconName;
  label: string;
  minWidth: number;
  onPress: () => void;
}

function SourceTile({ icon, label, minWidth, onPress }: SourceTileProps): ReactElement {
  return (
    <AppPressable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.tile, styles.emptyTile, { minWidth }]}
    >
      <Icon name={icon} color={colors.accent} />
      <AppText variant="caption">{label}</AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { height: TILE_HEIGHT, borderRadius: radii.photo },
  emptyTile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xs,
  },
  removeIcon: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.scrim },
});
