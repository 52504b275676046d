import fc from 'fast-check';
import { buildRod, NOW } from '../../../test/builders';
import type { Rod } from '../records';
import { createIdleTimer, getTimerStatus, isInWater, resolveTimer } from './timer';
import { getTimerTransition, type TimerCommandType } from './timerCommands';

fc.configureGlobal({ seed: 20261010, numRuns: 1000 });

const FULL_SECONDS = 120;

/** The status after each command, by the status before it. */
const EXPECTED_STATUS = {
  idle: { start: 'running', pause: 'idle', stop: 'idle', recast: 'running', reelIn: 'idle' },
  running: {
    start: 'running',
    pause: 'paused',
    stop: 'stopped',
    recast: 'running',
    reelIn: 'idle',
  },
  paused: { start: 'running', pause: 'paused', stop: 'stopped', recast: 'running', reelIn: 'idle' },
  expired: {
    start: 'running',
    pause: 'expired',
    stop: 'stopped',
    recast: 'running',
    reelIn: 'idle',
  },
  stopped: {
    start: 'running',
    pause: 'stopped',
    stop: 'stopped',
    recast: 'running',
    reelIn: 'idle',
  },
};

const commandArbitrary = fc.record({
  type: fc.constantFrom<TimerCommandType>('start', 'pause', 'stop', 'recast', 'reelIn'),
  delayMs: fc.integer({ min: 0, max: 200_000 }),
});

function applyCommand(before: Rod, type: TimerCommandType, now: number) {
  const transition = getTimerTransition(before, type, now);
  return {
    type,
    now,
    before,
    after: transition?.rod ?? before,
    castEffect: transition?.castEffect ?? 'keep',
  };
}

/** The last step of a random sequence of commands on a new rod. */
const stepArbitrary = fc.array(commandArbitrary, { minLength: 1 }).map((commands) => {
  const idleRod = buildRod({ timerMinutes: 2, ...createIdleTimer(2) });
  let step = applyCommand(idleRod, 'reelIn', NOW);
  for (const { type, delayMs } of commands)
    step = applyCommand(step.after, type, step.now + delayMs);
  return step;
});

it('follows the state table', () => {
  fc.assert(
    fc.property(stepArbitrary, ({ before, after, type, now }) => {
      expect(getTimerStatus(after, now)).toBe(EXPECTED_STATUS[getTimerStatus(before, now)][type]);
    }),
  );
});

it('keeps a cast open exactly while the bait is in the water', () => {
  fc.assert(
    fc.property(stepArbitrary, ({ before, after, castEffect }) => {
      const isCastOpen = { keep: isInWater(before), close: false, replace: true }[castEffect];

      expect(isInWater(after)).toBe(isCastOpen);
    }),
  );
});

it('gives every new cast the full duration', () => {
  const newCasts = stepArbitrary.filter(({ castEffect }) => castEffect === 'replace');

  fc.assert(
    fc.property(newCasts, ({ after, now }) => {
      expect(resolveTimer(after, now).remainingSec).toBe(FULL_SECONDS);
    }),
  );
});

it('never changes the remaining time within a cast', () => {
  const keptCasts = stepArbitrary.filter(({ castEffect }) => castEffect === 'keep');

  fc.assert(
    fc.property(keptCasts, ({ before, after, now }) => {
      expect(resolveTimer(after, now).remainingSec).toBe(resolveTimer(before, now).remainingSec);
    }),
  );
});
