import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  containsTime,
  listRemainingHours,
  type ScoredHour,
} from '../../domain/forecast/scoredHours';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { RefreshProps } from '../../hooks/common/useRefresh';
import type { ReadyForecast } from '../../hooks/weather/useForecast';
import { joinParts } from '../../i18n/formats/joinParts';
import { useServices } from '../../services/ServicesContext';
import { ListCard } from '../common/ListCard';
import { Notice } from '../common/Notice';
import { SectionHeader } from '../common/SectionHeader';
import { WeatherCredit } from '../weather/WeatherCredit';
import { ActivityCard } from './ActivityCard';
import { BestWindows } from './BestWindows';
import { DaySelector } from './DaySelector';
import { HourRow } from './HourRow';
import { MISSING_FORECAST_ICONS } from './missingForecastIcons';

interface ForecastDetailsProps extends RefreshProps {
  state: ReadyForecast;
}

export function ForecastDetails({
  state: { forecast, today, days, now, failure },
  isRefreshing,
  onRefresh,
}: ForecastDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge, formatDate } = useFormatter();
  const { playHaptic } = useServices();
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const [selectedAt, setSelectedAt] = useState<number | null>(null);

  const day = days.find(({ date }) => date === selectedDate) ?? today;
  const currentHour = day.hours.find((hour) => containsTime(hour, now));
  const selectedHour = day.hours.find(({ at }) => at === selectedAt) ?? currentHour ?? day.bestHour;
  const dateText = formatDate(selectedHour.at, 'dayMonth', selectedHour.utcOffsetMinutes);
  const age = formatAge(forecast.fetchedAt, now);
  const retryAction = { label: t('common.retry'), onPress: onRefresh, isDisabled: isRefreshing };

  function selectHour({ at }: ScoredHour): void {
    playHaptic('selection');
    setSelectedAt(at);
  }

  return (
    <>
      {failure && (
        <Notice
          icon={MISSING_FORECAST_ICONS[failure]}
          message={t(`forecast.stored.${failure}`, { age })}
          action={failure === 'failed' ? retryAction : undefined}
        />
      )}
      <DaySelector days={days} selectedDate={day.date} onSelect={setSelectedDate} />
      <ActivityCard
        day={day}
        lat={forecast.position.lat}
        now={now}
        selectedHour={selectedHour}
        onHourSelect={selectHour}
      />
      <BestWindows day={day} now={now} onHourSelect={selectHour} />
      <SectionHeader
        label={joinParts(t('forecast.hourly'), dateText)}
        value={t('forecast.updated', { age })}
      />
      <ListCard role="list">
        {listRemainingHours(day.hours, now).map((hour) => (
          <HourRow key={hour.at} hour={hour} isCurrent={hour === currentHour} />
        ))}
      </ListCard>
      <WeatherCredit sources={[forecast]} />
    </>
  );
}
