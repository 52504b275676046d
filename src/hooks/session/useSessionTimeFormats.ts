import type { Session } from '../../domain/records';
import { getLocalUtcOffsetMinutes } from '../../domain/session/sessionTimes';
import { useFormatter } from '../common/useFormatter';

interface SessionTimeFormats {
  /** "06:41" */
  formatLocalTime: (at: number) => string;
  /** "Sat 3 Oct 06:41" */
  formatLocalDayTime: (at: number) => string;
}

/** Formats instants in the time zone where `session` was fished. */
export function useSessionTimeFormats(session: Session): SessionTimeFormats {
  const { formatDate, formatTime } = useFormatter();
  return {
    formatLocalTime: (at) => formatTime(at, getLocalUtcOffsetMinutes(session, at)),
    formatLocalDayTime: (at) => formatDate(at, 'dayTime', getLocalUtcOffsetMinutes(session, at)),
  };
}
