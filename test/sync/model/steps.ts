import fc from 'fast-check';
import type { LogActionName } from './logActions';

export const DEVICE_NAMES = ['phone', 'tablet', 'sparePhone'] as const;

const NETWORK_FAULTS = ['lostRequest', 'lostResponse', 'duplicated', 'delayed'] as const;

export type DeviceName = (typeof DEVICE_NAMES)[number];

/** What happens to one request of a sync. */
export type RequestEvent =
  | { type: 'delivered' | (typeof NETWORK_FAULTS)[number] }
  | { type: 'concurrentAction'; actionName: LogActionName }
  | { type: 'concurrentSync' };

export type DeviceEvent =
  | { type: 'action'; actionName: LogActionName }
  /** Requests after the last of `requestEvents` are delivered. */
  | { type: 'sync'; requestEvents: RequestEvent[] }
  | { type: 'restart' }
  | { type: 'clockChange'; offsetMinutes: number };

export type Step = [DeviceName, DeviceEvent];

/** Additions outweigh deletions, so that a run ends with catches and photos to check. */
const ACTION_WEIGHTS: [LogActionName, number][] = [
  ['startSession', 3],
  ['sendRodCommand', 6],
  ['changeBait', 1],
  ['logCatch', 8],
  ['editCatch', 5],
  ['addPhoto', 4],
  ['endSession', 3],
  ['rateSession', 2],
  ['changeSettings', 1],
  ['deletePhoto', 1],
  ['deleteCatch', 1],
  ['deleteBite', 1],
  ['deleteSession', 1],
  ['deleteSpot', 1],
];

const actionNameArbitrary = fc.oneof(
  ...ACTION_WEIGHTS.map(([name, weight]) => ({ weight, arbitrary: fc.constant(name) })),
);

const requestEventArbitrary: fc.Arbitrary<RequestEvent> = fc.oneof(
  fc.record({ type: fc.constant('delivered') }),
  fc.record({ type: fc.constantFrom(...NETWORK_FAULTS) }),
  fc.record({ type: fc.constant('concurrentAction'), actionName: actionNameArbitrary }),
  fc.record({ type: fc.constant('concurrentSync') }),
);

const actionArbitrary = fc.record({ type: fc.constant('action'), actionName: actionNameArbitrary });

const syncArbitrary = fc.record({
  type: fc.constant('sync'),
  requestEvents: fc.array(requestEventArbitrary, { maxLength: 5 }),
});

const clockChangeArbitrary = fc.record({
  type: fc.constant('clockChange'),
  offsetMinutes: fc.integer({ min: -1440, max: 1440 }),
});

export const stepArbitrary: fc.Arbitrary<Step> = fc.tuple(
  fc.constantFrom(...DEVICE_NAMES),
  fc.oneof(
    { weight: 30, arbitrary: actionArbitrary },
    { weight: 8, arbitrary: syncArbitrary },
    { weight: 1, arbitrary: fc.record({ type: fc.constant('restart') }) },
    { weight: 1, arbitrary: clockChangeArbitrary },
  ),
);
