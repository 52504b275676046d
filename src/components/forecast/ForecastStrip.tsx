import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Spot } from '../../domain/records';
import { useDefaultForecastSpot } from '../../hooks/spots/useSpotSummaries';
import { useForecast } from '../../hooks/weather/useForecast';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';
import { Notice } from '../common/Notice';
import { SectionHeader } from '../common/SectionHeader';
import { MISSING_FORECAST_ICONS } from './missingForecastIcons';
import { OutlookCard } from './OutlookCard';

const PLACEHOLDER_HEIGHTS = [196];

/** Today's fish activity at the default spot. Renders nothing while there is no spot. */
export function ForecastStrip(): ReactElement | null {
  const { t } = useTranslation();
  const spot = useDefaultForecastSpot();
  if (spot === undefined) return null;

  const openForecast = (): void =>
    router.navigate({ pathname: '/forecast', params: { spotId: spot.id } });

  return (
    <>
      <SectionHeader
        label={t('forecast.strip.heading', { spot: spot.name })}
        action={{ label: t('forecast.strip.open'), onPress: openForecast }}
      />
      <StripBody spot={spot} onPress={openForecast} />
    </>
  );
}

function StripBody({ spot, onPress }: { spot: Spot; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { state, onRefresh } = useForecast(spot);
  const retryAction = { label: t('common.retry'), onPress: onRefresh };

  switch (state.status) {
    case 'loading':
      return <LoadingPlaceholder heights={PLACEHOLDER_HEIGHTS} />;
    case 'ready':
      return <OutlookCard state={state} onPress={onPress} />;
    default:
      return (
        <Notice
          icon={MISSING_FORECAST_ICONS[state.status]}
          title={t(`forecast.missing.${state.status}.title`)}
          message={t(`forecast.missing.${state.status}.message`)}
          action={state.status === 'failed' ? retryAction : undefined}
        />
      );
  }
}
