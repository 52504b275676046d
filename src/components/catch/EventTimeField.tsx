import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventTime } from '../../domain/catchForm';
import { isInRange } from '../../domain/limits';
import type { Bite, Session } from '../../domain/records';
import { getEventTimeRange, SET_BACK_MINUTES } from '../../domain/sessionTimes';
import { MINUTE_MS } from '../../domain/time';
import { useSessionTimeFormats } from '../../hooks/useSessionTimeFormats';
import { useServices } from '../../services/ServicesContext';
import { ChipGroup } from '../common/ChipGroup';
import { FieldError } from '../common/FieldError';
import { SectionHeader } from '../common/SectionHeader';
import { SessionTimePicker } from '../sessionDetail/SessionTimePicker';

interface EventTimeFieldProps {
  session: Session;
  /** The time that the set-back chips count from. */
  baseAt: number;
  isNewEvent: boolean;
  /** Adds the "At the bite" chip. */
  bite?: Bite;
  time: EventTime;
  onChange: (time: EventTime) => void;
}

/** The time of a bite or a catch: chips for the usual choices, and a picker for any other. */
export function EventTimeField({
  session,
  baseAt,
  isNewEvent,
  bite,
  time,
  onChange,
}: EventTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatLocalTime, formatLocalDayTime } = useSessionTimeFormats(session);
  const { getCurrentTime } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [error, setError] = useState<string>();
  const range = getEventTimeRange(session, getCurrentTime());

  // A chip's value is the bite's id or an instant.
  const isBaseNow = isNewEvent && session.state === 'running';
  const biteOptions = bite
    ? [{ value: bite.id, label: t('catches.time.atBite', { time: formatLocalTime(bite.at) }) }]
    : [];
  const instantOptions = [
    { value: baseAt, label: isBaseNow ? t('catches.time.now') : formatLocalTime(baseAt) },
    ...SET_BACK_MINUTES.map((minutes) => ({
      value: baseAt - minutes * MINUTE_MS,
      label: t('catches.time.earlier', { minutes }),
    })).filter(({ value }) => isInRange(value, range)),
  ];

  function selectOption(value: string | number): void {
    setError(undefined);
    if (typeof value === 'number') onChange({ at: value, biteId: null });
    else if (bite) onChange({ at: bite.at, biteId: bite.id });
  }

  function selectPickedTime(at: number): void {
    if (isInRange(at, range)) {
      selectOption(at);
      return;
    }
    const start = formatLocalDayTime(session.startedAt);
    setError(t('catches.time.outOfRange', { start, end: formatLocalDayTime(range.max) }));
  }

  return (
    <>
      <SectionHeader
        label={t('catches.time.heading')}
        value={formatLocalDayTime(time.at)}
        action={{
          label: t('catches.time.change'),
          'aria-label': t('catches.time.changeLabel'),
          onPress: () => setIsPickerOpen(true),
        }}
      />
      <ChipGroup<string | number>
        label={t('catches.time.heading')}
        layout="scroll"
        options={[...biteOptions, ...instantOptions]}
        value={time.biteId ?? time.at}
        onChange={selectOption}
      />
      <FieldError message={error} />
      {isPickerOpen && (
        <SessionTimePicker
          title={t('catches.time.heading')}
          session={session}
          at={time.at}
          range={range}
          onChange={selectPickedTime}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
