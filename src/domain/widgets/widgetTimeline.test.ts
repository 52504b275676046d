import { buildRod, NOW } from '../../../test/builders';
import {
  buildRunningRod,
  buildRunningRods,
  buildTestTimeline,
} from '../../../test/widgets/snapshotBuilders';
import { MINUTE_MS } from '../time';

it('has an entry for now and one for each coming expiry, in time order', () => {
  const rods = [
    buildRunningRod('Left', 9),
    buildRunningRod('Middle', -3),
    buildRunningRod('Right', 2),
  ];

  const timeline = buildTestTimeline(rods);

  expect(timeline.map(({ startsAt }) => (startsAt - NOW) / MINUTE_MS)).toEqual([0, 2, 9]);
});

it('has one entry for timers that expire together', () => {
  expect(buildTestTimeline([buildRunningRod('Left', 5), buildRunningRod('Right', 5)])).toHaveLength(
    2,
  );
});

it('changes a row from countdown to overtime at its expiry', () => {
  const timeline = buildTestTimeline([buildRunningRod('Left', 5)]);

  const endsAt = NOW + 5 * MINUTE_MS;
  expect(timeline.map(({ content }) => content.rows[0])).toMatchObject([
    { statusLabel: 'Running', clock: { mode: 'countdown', endsAt } },
    { statusLabel: 'Time’s up', clock: { mode: 'overtime', endsAt } },
  ]);
});

it.each([
  { timerState: 'paused', remainingSec: 90, statusLabel: 'Paused', text: '01:30' },
  { timerState: 'idle', remainingSec: 1200, statusLabel: 'Out of the water', text: '20:00' },
  { timerState: 'stopped', remainingSec: 0, statusLabel: 'Stopped', text: '00:00' },
] as const)('gives a $timerState timer a fixed clock', ({ statusLabel, text, ...timer }) => {
  const [{ content }] = buildTestTimeline([buildRod(timer)]);

  expect(content.rows).toMatchObject([{ statusLabel, clock: { mode: 'fixed', text } }]);
});

it('shows the four rods that are due soonest, in slot order', () => {
  const rods = [18, 4, 19, -1, 12, 7].map((minutesLeft, index) =>
    buildRunningRod(`Rod ${index + 1}`, minutesLeft),
  );

  const [{ content }] = buildTestTimeline(rods);

  expect(content.rows.map(({ name }) => name)).toEqual(['Rod 2', 'Rod 4', 'Rod 5', 'Rod 6']);
});

it('gives the last row to a paused rod before a stopped one', () => {
  const stoppedRod = buildRod({ timerState: 'stopped' });
  const pausedRod = buildRod({ timerState: 'paused', remainingSec: 600 });

  const [{ content }] = buildTestTimeline([stoppedRod, pausedRod, ...buildRunningRods(3)]);

  expect(content.rows.map(({ status }) => status)).toEqual([
    'paused',
    'running',
    'running',
    'running',
  ]);
});

it.each([
  [4, ''],
  [5, '+1'],
  [6, '+2'],
])('labels the overflow of %i rods as "%s"', (rodCount, expectedLabel) => {
  const [{ content }] = buildTestTimeline(buildRunningRods(rodCount));

  expect(content.overflowLabel).toBe(expectedLabel);
});

it('truncates a long name without splitting a surrogate pair', () => {
  const [{ content }] = buildTestTimeline([buildRod({ name: '🎣'.repeat(30) })]);

  expect(content.rows[0]?.name).toBe(`${'🎣'.repeat(19)}…`);
});

it('contains no null, which an iOS property list cannot store', () => {
  const timeline = buildTestTimeline([buildRod(), ...buildRunningRods(2)]);

  expect(JSON.stringify(timeline)).not.toContain('null');
});
