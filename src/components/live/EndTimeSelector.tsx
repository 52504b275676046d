import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/theme';
import { clampValue } from '../../domain/limits';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useServices } from '../../services/ServicesContext';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/ListCard';
import { RadioRow } from '../common/RadioRow';

interface EndTimeSelectorProps {
  lastActionAt: number;
  now: number;
  value: number;
  /** Receives an instant from `lastActionAt` to `now`. */
  onChange: (endedAt: number) => void;
}

export function EndTimeSelector({
  lastActionAt,
  now,
  value,
  onChange,
}: EndTimeSelectorProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatter();
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isOtherTime = value !== lastActionAt && value !== now;
  const presets = [
    { title: t('live.end.lastAction'), at: lastActionAt },
    { title: t('live.end.now'), at: now },
  ];

  function confirmDate(date: Date): void {
    setIsPickerOpen(false);
    onChange(clampValue(date.getTime(), lastActionAt, now));
  }

  return (
    <>
      <AppText color={colors.textSecondary}>
        {t('live.end.forgottenMessage', { duration: formatDuration(now - lastActionAt) })}
      </AppText>
      <ListCard role="radiogroup" aria-label={t('live.end.time')}>
        {presets.map(({ title, at }) => (
          <RadioRow
            key={title}
            title={title}
            subtitle={formatDate(at, 'dayTime')}
            isSelected={value === at}
            onPress={() => onChange(at)}
          />
        ))}
        <RadioRow
          title={t('live.end.otherTime')}
          subtitle={isOtherTime ? formatDate(value, 'dayTime') : undefined}
          isSelected={isOtherTime}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListCard>
      {isPickerOpen && (
        <DateTimePicker
          title={t('live.end.time')}
          mode="datetime"
          value={new Date(value)}
          minimumDate={new Date(lastActionAt)}
          maximumDate={new Date(now)}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
