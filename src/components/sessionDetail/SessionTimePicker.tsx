import moment from 'moment';
import type { ReactElement } from 'react';
import type { NumberRange } from '../../domain/limits';
import type { Session } from '../../domain/records';
import { getTimeZoneShiftMinutes } from '../../domain/session/sessionTimes';
import { MINUTE_MS } from '../../domain/time';
import { useServices } from '../../services/ServicesContext';

interface SessionTimePickerProps {
  title: string;
  session: Session;
  at: number;
  /** Android's picker limits only the date, so the caller validates the result. */
  range: Partial<NumberRange>;
  /** Not called if the minute is unchanged, so that `at` keeps its seconds. */
  onChange: (at: number) => void;
  onClose: () => void;
}

/** The system's date and time picker, in the time zone where `session` was fished. */
export function SessionTimePicker({
  title,
  session,
  at,
  range,
  onChange,
  onClose,
}: SessionTimePickerProps): ReactElement {
  const { DateTimePicker } = useServices();
  const shiftMs = getTimeZoneShiftMinutes(session) * MINUTE_MS;

  function confirmDate(date: Date): void {
    const pickedMinute = moment(date.getTime() - shiftMs).startOf('minute');
    onClose();
    if (!pickedMinute.isSame(at, 'minute')) onChange(pickedMinute.valueOf());
  }

  return (
    <DateTimePicker
      title={title}
      mode="datetime"
      value={new Date(at + shiftMs)}
      minimumDate={range.min === undefined ? undefined : new Date(range.min + shiftMs)}
      maximumDate={range.max === undefined ? undefined : new Date(range.max + shiftMs)}
      onConfirm={confirmDate}
      onCancel={onClose}
    />
  );
}
