import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../src/components/common/QueryView';
import { ScreenContainer } from '../../src/components/common/ScreenContainer';
import { ScreenHeader } from '../../src/components/common/ScreenHeader';
import { CrosshairMap } from '../../src/components/map/CrosshairMap';
import { SpotPins } from '../../src/components/map/SpotPins';
import { usePosition } from '../../src/hooks/spots/usePosition';
import { useSpotSummaries } from '../../src/hooks/spots/useSpotSummaries';

function pickSpot(spotId: string): void {
  router.dismissTo({ pathname: '/session/new', params: { spotId } });
}

function openNewSpot(coordinates: string): void {
  router.navigate({ pathname: '/spot/new', params: { returnTo: 'session', coordinates } });
}

/** New Session offers this screen only in a build that has a map. */
export default function PickSpotScreen(): ReactElement {
  const { t } = useTranslation();
  const spotsQuery = useSpotSummaries();
  const [initialPosition] = useState(usePosition());
  const spots = spotsQuery.data;
  const header = <ScreenHeader title={t('map.pickTitle')} />;

  if (spots === undefined) {
    return (
      <ScreenContainer header={header}>
        <QueryView query={spotsQuery}>{() => null}</QueryView>
      </ScreenContainer>
    );
  }

  return (
    <CrosshairMap
      header={header}
      focusPositions={spots.length === 0 && initialPosition ? [initialPosition] : spots}
      hint={spots.length > 0 ? t('map.pickHint') : t('map.placeHint')}
      confirmLabel={t('map.newSpotHere')}
      onConfirm={openNewSpot}
    >
      <SpotPins spots={spots} onSpotPress={pickSpot} />
    </CrosshairMap>
  );
}
