import type { TFunction } from 'i18next';
import moment, { type Moment } from 'moment';
import 'moment/locale/de';
import 'moment/locale/en-gb';
import 'moment/locale/fr';
import 'moment/locale/nl';
import 'moment/locale/pl';
import 'moment/locale/ro';
import type { Locale } from '../../domain/records';
import { MINUTE_MS } from '../../domain/time';
import type { formats } from '../locales/en/formats';

type DatePattern = keyof typeof formats.date;

/** Where `utcOffsetMinutes` is optional, it defaults to the device's time zone. */
export interface TimeFormats {
  /** "06:41" */
  formatTime: (at: number, utcOffsetMinutes?: number) => string;
  formatDate: (at: number, pattern: DatePattern, utcOffsetMinutes?: number) => string;
  /** "Sat 26 Sep", "Fri 2 – Sun 4 Oct" */
  formatDayRange: (startAt: number, endAt: number, utcOffsetMinutes?: number) => string;
  /** "38 min", "1 h 20 min", and whole hours from 10 hours up: "41 h". */
  formatDuration: (durationMs: number) => string;
  /** "20 minutes ago" */
  formatAge: (at: number, now: number) => string;
}

const WHOLE_HOURS_FROM_MINUTES = 600;

export function createTimeFormats(t: TFunction, locale: Locale): TimeFormats {
  const momentLocale = locale === 'en' ? 'en-gb' : locale;

  function createMoment(at: number, utcOffsetMinutes?: number): Moment {
    const localMoment = moment(at).locale(momentLocale);
    return utcOffsetMinutes === undefined ? localMoment : localMoment.utcOffset(utcOffsetMinutes);
  }

  function formatDate(at: number, pattern: DatePattern, utcOffsetMinutes?: number): string {
    return createMoment(at, utcOffsetMinutes).format(t(`formats.date.${pattern}`));
  }

  function formatDayRange(startAt: number, endAt: number, utcOffsetMinutes?: number): string {
    const start = createMoment(startAt, utcOffsetMinutes);
    const endText = formatDate(endAt, 'day', utcOffsetMinutes);
    if (start.isSame(endAt, 'day')) return endText;
    const startPattern = start.isSame(endAt, 'month') ? 'weekdayDay' : 'day';
    return `${formatDate(startAt, startPattern, utcOffsetMinutes)} – ${endText}`;
  }

  function formatDuration(durationMs: number): string {
    const minutes = Math.max(0, Math.round(durationMs / MINUTE_MS));
    if (minutes < 60) return t('formats.minutes', { minutes });
    if (minutes % 60 === 0 || minutes >= WHOLE_HOURS_FROM_MINUTES) {
      return t('formats.hours', { hours: Math.round(minutes / 60) });
    }
    return t('formats.hoursMinutes', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
  }

  return {
    formatTime: (at, utcOffsetMinutes) => createMoment(at, utcOffsetMinutes).format('HH:mm'),
    formatDate,
    formatDayRange,
    formatDuration,
    formatAge: (at, now) => createMoment(Math.min(at, now)).from(now),
  };
}
