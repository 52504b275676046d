import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import type { SpotSummary } from '../../domain/spots/spotSummary';
import { EdgeFade } from '../common/EdgeFade';
import { MapMarker } from '../map/MapMarker';
import { OfflineMap } from '../map/OfflineMap';
import { RatingPin } from '../map/RatingPin';

const BANNER_HEIGHT = 232;

/** Extends under the status bar, into the screen's side margins and under the title below it. */
export function SpotMapBanner({ spot }: { spot: SpotSummary }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.banner}>
      <OfflineMap focusPositions={[spot]} style={{ height: insets.top + BANNER_HEIGHT }}>
        <MapMarker coordinates={spot}>
          <RatingPin averageRating={spot.averageRating} />
        </MapMarker>
      </OfflineMap>
      <EdgeFade height="40%" />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: -spacing.lg, marginBottom: -spacing.xxl, pointerEvents: 'none' },
});
