import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  clusterSpots,
  type Cluster,
  findSplittingCamera,
  getClusterZoom,
  PIN_SIZE,
} from '../../domain/map/clusters';
import { isInViewport } from '../../domain/map/viewport';
import { sortByRating, type SpotSummary } from '../../domain/spots/spotSummary';
import { useMap } from '../../hooks/map/useMap';
import { BottomSheet } from '../common/BottomSheet';
import { ListCard } from '../common/ListCard';
import { SpotRow } from '../spot/SpotRow';
import { ClusterMarker } from './ClusterMarker';

interface SpotPinsProps {
  spots: SpotSummary[];
  /** Replaces the default, which centres the map on the spot. */
  onSpotPress?: (spotId: string) => void;
}

/** A pressed cluster zooms in until it splits, or lists its spots if they are too close for that. */
export function SpotPins({ spots, onSpotPress }: SpotPinsProps): ReactElement {
  const { t } = useTranslation();
  const { viewport, moveCamera } = useMap();
  const [listedSpots, setListedSpots] = useState<SpotSummary[] | null>(null);
  const clusterZoom = getClusterZoom(viewport.zoom);
  const clusters = useMemo(
    () => clusterSpots(sortByRating(spots), clusterZoom),
    [spots, clusterZoom],
  );

  function openSpot({ id, lat, lon }: SpotSummary): void {
    setListedSpots(null);
    if (onSpotPress) onSpotPress(id);
    else moveCamera({ lat, lon, zoom: viewport.zoom });
  }

  function openCluster(cluster: Cluster<SpotSummary>): void {
    const camera = findSplittingCamera(cluster, viewport);
    if (cluster.length === 1) openSpot(cluster[0]);
    else if (camera) moveCamera(camera);
    else setListedSpots(cluster);
  }

  return (
    <>
      {clusters
        .filter(([spot]) => isInViewport(viewport, spot, PIN_SIZE.width))
        .map((cluster) => (
          <ClusterMarker
            key={cluster[0].id}
            cluster={cluster}
            onPress={() => openCluster(cluster)}
          />
        ))}
      {listedSpots && (
        <BottomSheet
          title={t('map.clusterLabel', { count: listedSpots.length })}
          onClose={() => setListedSpots(null)}
        >
          <ListCard>
            {listedSpots.map((spot) => (
              <SpotRow key={spot.id} spot={spot} onPress={() => openSpot(spot)} />
            ))}
          </ListCard>
        </BottomSheet>
      )}
    </>
  );
}
