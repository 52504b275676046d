import { NOW } from '../../test/builders';
import { createTestFormatter } from '../../test/createTestFormatter';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/time';
import { formatClock } from './formats/formatClock';

it.each([
  [12.4, 'kg', '12.4 kg'],
  [0.085, 'kg', '0.085 kg'],
  [9.07, 'lb', '20 lb 0 oz'],
  [0.17, 'lb', '6 oz'],
] as const)('formats %d kg with the unit %s as %j', (weightKg, unitWeight, expected) => {
  expect(createTestFormatter({ unitWeight }).formatWeight(weightKg)).toBe(expected);
});

it('uses a decimal comma in German', () => {
  expect(createTestFormatter({ locale: 'de' }).formatWeight(12.4)).toBe('12,4\u00A0kg');
});

it.each([
  [14.5, '14½ wraps'],
  [1, '1 wrap'],
  [14.3, '14.3 wraps'],
])('formats %d wraps as %j', (distance, expected) => {
  const { formatDistance } = createTestFormatter({ unitDistance: 'wraps' });

  expect(formatDistance({ distance, distanceUnit: 'wraps' })).toBe(expected);
});

it('formats a time in the UTC offset that it happened in', () => {
  expect(createTestFormatter().formatTime(NOW, -300)).toBe('01:00');
});

it.each([
  [HOUR_MS, 'Sat 10 Oct'],
  [2 * DAY_MS, 'Sat 10 – Mon 12 Oct'],
  [22 * DAY_MS, 'Sat 10 Oct – Sun 1 Nov'],
])('formats the days of a %d ms session as %j', (durationMs, expected) => {
  expect(createTestFormatter().formatDayRange(NOW, NOW + durationMs, 0)).toBe(expected);
});

it.each([
  [38, '38 min'],
  [80, '1 h 20 min'],
  [120, '2 h'],
  [2465, '41 h'],
])('formats a duration of %d minutes as %j', (minutes, expected) => {
  expect(createTestFormatter().formatDuration(minutes * MINUTE_MS)).toBe(expected);
});

it.each([
  [0, '00:00'],
  [892, '14:52'],
  [4110, '1:08:30'],
])('formats %d seconds on a clock as %j', (seconds, expected) => {
  expect(formatClock(seconds)).toBe(expected);
});

it('shows a free-text species as typed', () => {
  expect(createTestFormatter().formatSpecies('F1 hybrid')).toBe('F1 hybrid');
});
