import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TILE_COLORS } from '../../constants/mapTiles';
import { colors, fontFamilies, radii, spacing, typography } from '../../constants/theme';
import { type Cluster, PIN_SIZE } from '../../domain/map/clusters';
import type { SpotSummary } from '../../domain/spots/spotSummary';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { Formatter } from '../../i18n/formatter';
import { AppPressable } from '../common/AppPressable';
import { MapMarker } from './MapMarker';
import { MapText } from './MapText';
import { RatingPin } from './RatingPin';

interface ClusterMarkerProps {
  cluster: Cluster<SpotSummary>;
  onPress: () => void;
}

function describeCluster(cluster: Cluster<SpotSummary>, { t, formatNumber }: Formatter): string {
  const [{ name, averageRating }] = cluster;
  if (cluster.length > 1) return t('map.clusterLabel', { count: cluster.length });
  if (averageRating === null) return t('map.unratedPinLabel', { name });
  return t('map.ratedPinLabel', { name, rating: formatNumber(averageRating, 1) });
}

/** The rating and name of the cluster's first spot, with a badge that counts the others. */
export function ClusterMarker({ cluster, onPress }: ClusterMarkerProps): ReactElement {
  const formatter = useFormatter();
  return (
    <MapMarker coordinates={cluster[0]}>
      <AppPressable
        aria-label={describeCluster(cluster, formatter)}
        onPress={onPress}
        style={styles.button}
      >
        <NamedPin spot={cluster[0]} otherSpotCount={cluster.length - 1} />
      </AppPressable>
    </MapMarker>
  );
}

const NamedPin = memo(function NamedPin({
  spot,
  otherSpotCount,
}: {
  spot: SpotSummary;
  otherSpotCount: number;
}) {
  const { t } = useTranslation();
  return (
    <>
      <View>
        <RatingPin averageRating={spot.averageRating} />
        {otherSpotCount > 0 && (
          <MapText color={colors.onAccent} style={[styles.label, styles.badge]}>
            {t('map.otherSpotCount', { number: otherSpotCount })}
          </MapText>
        )}
      </View>
      <MapText color={colors.textPrimary} style={[styles.label, styles.name]}>
        {spot.name}
      </MapText>
    </>
  );
});

const styles = StyleSheet.create({
  // The margin balances the name, so that the pin itself is centred on the spot.
  button: { alignItems: 'center', marginTop: typography.axis.lineHeight },
  label: {
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    overflow: 'hidden',
    fontFamily: fontFamilies.bold,
  },
  badge: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    backgroundColor: colors.accent,
  },
  name: { maxWidth: PIN_SIZE.width, backgroundColor: TILE_COLORS.land },
});
