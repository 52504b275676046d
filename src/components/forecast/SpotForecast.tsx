import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SpotSummary } from '../../domain/spots/spotSummary';
import { useForecast, type ForecastResult } from '../../hooks/weather/useForecast';
import { ErrorView } from '../common/ErrorView';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';
import { ScreenContainer } from '../common/ScreenContainer';
import { ScreenHeader } from '../common/ScreenHeader';
import { SpotOptionSheet } from '../spot/SpotOptionSheet';
import { ForecastDetails } from './ForecastDetails';
import { MISSING_FORECAST_ICONS } from './missingForecastIcons';

export const FORECAST_PLACEHOLDER_HEIGHTS = [84, 300, 66, 200];

interface SpotForecastProps {
  spot: SpotSummary;
  spots: readonly SpotSummary[];
  onSpotSelect: (spotId: string) => void;
}

export function SpotForecast({ spot, spots, onSpotSelect }: SpotForecastProps): ReactElement {
  const { t } = useTranslation();
  const { state, ...refresh } = useForecast(spot);
  const [isSpotSheetOpen, setIsSpotSheetOpen] = useState(false);
  const openSpotSheet = spots.length > 1 ? () => setIsSpotSheetOpen(true) : undefined;

  return (
    <ScreenContainer
      header={<ScreenHeader title={spot.name} onTitlePress={openSpotSheet} />}
      {...refresh}
    >
      <ForecastBody state={state} {...refresh} />
      {isSpotSheetOpen && (
        <SpotOptionSheet
          title={t('forecast.chooseSpot')}
          spots={spots}
          selectedSpotId={spot.id}
          onSelect={onSpotSelect}
          onClose={() => setIsSpotSheetOpen(false)}
        />
      )}
    </ScreenContainer>
  );
}

function ForecastBody({ state, ...refresh }: ForecastResult): ReactElement {
  const { t } = useTranslation();

  switch (state.status) {
    case 'loading':
      return <LoadingPlaceholder heights={FORECAST_PLACEHOLDER_HEIGHTS} />;
    case 'ready':
      return <ForecastDetails state={state} {...refresh} />;
    default:
      return (
        <ErrorView
          icon={MISSING_FORECAST_ICONS[state.status]}
          title={t(`forecast.missing.${state.status}.title`)}
          message={t(`forecast.missing.${state.status}.message`)}
          onRetry={refresh.onRefresh}
        />
      );
  }
}
