import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventTime } from '../../domain/catches/catchForm';
import { hasEditedFields } from '../../domain/editedFields';
import { isInRange } from '../../domain/limits';
import type { Bite, Session } from '../../domain/records';
import { getEventTimeRange, SET_BACK_MINUTES } from '../../domain/session/sessionTimes';
import { MINUTE_MS } from '../../domain/time';
import { useSessionTimeFormats } from '../../hooks/session/useSessionTimeFormats';
import { useServices } from '../../services/ServicesContext';
import { ChipGroup } from '../common/ChipGroup';
import { FieldError } from '../common/FieldError';
import { SectionHeader } from '../common/SectionHeader';
import { SessionTimePicker } from '../sessionDetail/SessionTimePicker';

interface EventTimeFieldProps {
  session: Session;
  /** The time that the set-back chips count from. */
  baseTime: EventTime;
  isNewEvent: boolean;
  /** Adds the "At the bite" chip. */
  bite?: Bite;
  time: EventTime;
  onChange: (time: EventTime) => void;
}

/** The time of a bite or a catch: chips for the usual choices, and a picker for any other. */
export function EventTimeField({
  session,
  baseTime,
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

  const isBaseNow = isNewEvent && session.state === 'running';
  const baseLabel = isBaseNow ? t('catches.time.now') : formatLocalTime(baseTime.at);
  const setBackOptions = SET_BACK_MINUTES.map((minutes) => ({
    label: t('catches.time.earlier', { minutes }),
    time: { ...baseTime, at: baseTime.at - minutes * MINUTE_MS },
  })).filter((option) => isInRange(option.time.at, range));
  const options = [{ label: baseLabel, time: baseTime }, ...setBackOptions];
  if (bite) {
    const label = t('catches.time.atBite', { time: formatLocalTime(bite.at) });
    options.unshift({ label, time: { at: bite.at, biteId: bite.id } });
  }
  const selectedIndex = options.findIndex((option) => !hasEditedFields(option.time, time));

  function changeTime(changes: Partial<EventTime> | undefined): void {
    setError(undefined);
    onChange({ ...time, ...changes });
  }

  function selectPickedTime(at: number): void {
    if (isInRange(at, range)) {
      changeTime({ at });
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
      <ChipGroup
        label={t('catches.time.heading')}
        layout="scroll"
        options={options.map(({ label }, optionIndex) => ({ label, value: optionIndex }))}
        value={selectedIndex}
        onChange={(optionIndex) => changeTime(options[optionIndex]?.time)}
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
