import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EdgeFade } from '../../src/components/common/EdgeFade';
import { QueryView } from '../../src/components/common/QueryView';
import { ScreenContainer } from '../../src/components/common/ScreenContainer';
import { MapControls } from '../../src/components/map/MapControls';
import { OfflineMap } from '../../src/components/map/OfflineMap';
import { PositionMarker } from '../../src/components/map/PositionMarker';
import { SpotPins } from '../../src/components/map/SpotPins';
import { SpotListPanel } from '../../src/components/spot/SpotListPanel';
import { useAccessGate } from '../../src/hooks/billing/useEntitlement';
import { useHasMap } from '../../src/hooks/map/useMap';
import { usePosition } from '../../src/hooks/spots/usePosition';
import { useSpotSummaries } from '../../src/hooks/spots/useSpotSummaries';

function openSpot(id: string): void {
  router.navigate({ pathname: '/spot/[id]', params: { id } });
}

export default function MapScreen(): ReactElement {
  const spotsQuery = useSpotSummaries();
  const position = usePosition();
  const hasMap = useHasMap();
  const runWithAccess = useAccessGate();
  const insets = useSafeAreaInsets();
  const isLoaded = spotsQuery.data !== undefined;

  return (
    <ScreenContainer
      edges={hasMap && isLoaded ? [] : ['top']}
      isScrollable={false}
      isPadded={!isLoaded}
    >
      <QueryView query={spotsQuery}>
        {(spots) => (
          <>
            {hasMap && (
              <OfflineMap
                focusPositions={spots.length === 0 && position ? [position] : spots}
                style={styles.map}
              >
                <PositionMarker />
                <SpotPins spots={spots} onSpotPress={openSpot} />
                <EdgeFade edge="top" height={2 * insets.top} />
                <MapControls />
              </OfflineMap>
            )}
            <SpotListPanel
              spots={spots}
              onSpotPress={openSpot}
              onAddPress={() => runWithAccess(() => router.navigate('/spot/new'))}
            />
          </>
        )}
      </QueryView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
