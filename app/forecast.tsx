import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../src/components/common/EmptyState';
import { QueryView } from '../src/components/common/QueryView';
import { ScreenContainer } from '../src/components/common/ScreenContainer';
import { ScreenHeader } from '../src/components/common/ScreenHeader';
import {
  FORECAST_PLACEHOLDER_HEIGHTS,
  SpotForecast,
} from '../src/components/forecast/SpotForecast';
import { findDefaultForecastSpot } from '../src/domain/forecast/forecastSpot';
import { useAccessGate } from '../src/hooks/billing/useEntitlement';
import { useSpotSummaries } from '../src/hooks/spots/useSpotSummaries';

export default function ForecastScreen(): ReactElement {
  const { t } = useTranslation();
  const { spotId } = useLocalSearchParams<{ spotId?: string }>();
  const spotsQuery = useSpotSummaries();
  const spots = spotsQuery.data ?? [];
  const spot = spots.find(({ id }) => id === spotId) ?? findDefaultForecastSpot(spots);

  if (spot) return <SpotForecast spot={spot} spots={spots} onSpotSelect={selectSpot} />;

  return (
    <ScreenContainer header={<ScreenHeader title={t('forecast.title')} />}>
      <QueryView query={spotsQuery} placeholderHeights={FORECAST_PLACEHOLDER_HEIGHTS}>
        {() => <NoSpots />}
      </QueryView>
    </ScreenContainer>
  );
}

function selectSpot(spotId: string): void {
  router.setParams({ spotId });
}

function NoSpots(): ReactElement {
  const { t } = useTranslation();
  const runWithAccess = useAccessGate();
  const addSpot = (): void => runWithAccess(() => router.navigate('/spot/new'));

  return (
    <EmptyState
      icon="partly-sunny-outline"
      title={t('forecast.noSpots.title')}
      message={t('forecast.noSpots.message')}
      action={{ label: t('forecast.noSpots.action'), onPress: addSpot }}
    />
  );
}
