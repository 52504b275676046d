import { MINUTE_MS } from '../../src/domain/time';

/** Approximates British Summer Time as April to October. */
export function getBritishOffsetMinutes(at: number): number {
  const monthIndex = new Date(at).getUTCMonth();
  return monthIndex >= 3 && monthIndex <= 9 ? 60 : 0;
}

export function getLocalHour(at: number, utcOffsetMinutes: number): number {
  return new Date(at + utcOffsetMinutes * MINUTE_MS).getUTCHours();
}
