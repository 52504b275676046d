import { findBestHours } from './bestHours';
import type { BiteSample } from './report';

function buildHours(samplesByHour: Record<number, Partial<BiteSample>>) {
  return Array.from({ length: 24 }, (_, hour) => ({
    biteCount: 0,
    rodHours: 0,
    ...samplesByHour[hour],
  }));
}

it('returns null when there was no bite', () => {
  expect(findBestHours(buildHours({ 6: { rodHours: 9 } }), 'count')).toBeNull();
});

it('centres the window on a single hour with bites', () => {
  const hours = buildHours({ 6: { biteCount: 2 } });

  expect(findBestHours(hours, 'count')).toMatchObject({ startHour: 5, endHour: 8 });
});

it('finds a window that crosses midnight', () => {
  const hours = buildHours({ 23: { biteCount: 2 }, 1: { biteCount: 2 }, 12: { biteCount: 3 } });

  expect(findBestHours(hours, 'count')).toMatchObject({ startHour: 23, endHour: 2 });
});

it('does not favour the most fished hours by rate', () => {
  const hours = buildHours({
    6: { biteCount: 3, rodHours: 6 },
    14: { biteCount: 10, rodHours: 100 },
  });

  expect(findBestHours(hours, 'rate')?.hourIndexes).toContain(6);
});

it('does not let a small sample win by rate', () => {
  const hours = buildHours({
    6: { biteCount: 1, rodHours: 0.1 },
    14: { biteCount: 1, rodHours: 10 },
  });

  expect(findBestHours(hours, 'rate')?.hourIndexes).toContain(14);
});
