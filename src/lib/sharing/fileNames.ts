import moment from 'moment';

/** "bankstick-catch-2026-10-09.jpg". The recipient sees it, so it holds no text of the angler's. */
export function createImageFileName(
  subject: 'session' | 'catch' | 'photo',
  at: number,
  utcOffsetMinutes: number,
): string {
  return `bankstick-${subject}-${moment(at).utcOffset(utcOffsetMinutes).format('YYYY-MM-DD')}.jpg`;
}
