import { getLocalDay } from '../../domain/dateRange';

/** "bankstick-catch-2026-10-09.jpg". The recipient sees it, so it holds no text of the angler's. */
export function createImageFileName(
  subject: 'session' | 'catch' | 'photo',
  at: number,
  utcOffsetMinutes: number,
): string {
  return `bankstick-${subject}-${getLocalDay(at, utcOffsetMinutes)}.jpg`;
}
