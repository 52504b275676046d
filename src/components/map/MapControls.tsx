import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../constants/theme';
import { clampValue } from '../../domain/limits';
import { MAX_ZOOM, MIN_ZOOM } from '../../domain/map/viewport';
import { useMap } from '../../hooks/map/useMap';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ArchiveNotice } from './ArchiveNotice';
import { LocateButton } from './LocateButton';
import { ScaleBar } from './ScaleBar';

/** The scale, credits, notices and buttons of a map that can be moved. */
export function MapControls(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { viewport, moveCamera } = useMap();

  function changeZoom(levelCount: number): void {
    moveCamera({ ...viewport, zoom: clampValue(viewport.zoom + levelCount, MIN_ZOOM, MAX_ZOOM) });
  }

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.controls, { paddingTop: insets.top + spacing.sm }]}
    >
      <ArchiveNotice />
      <View style={styles.bottomRow}>
        <View style={styles.legend}>
          <ScaleBar />
          <AppText variant="axis" color={colors.textMuted}>
            {t('map.credits')}
          </AppText>
        </View>
        <View style={styles.buttons}>
          <IconButton
            variant="outline"
            icon="add"
            label={t('map.zoomIn')}
            onPress={() => changeZoom(1)}
          />
          <IconButton
            variant="outline"
            icon="remove"
            label={t('map.zoomOut')}
            onPress={() => changeZoom(-1)}
          />
          <LocateButton />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The bottom padding leaves the native map's own logo and legal link uncovered.
  controls: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxl,
    pointerEvents: 'box-none',
  },
  bottomRow: {
    marginTop: 'auto',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  legend: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  buttons: { gap: spacing.sm },
});
