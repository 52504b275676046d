import { randomUUID } from 'node:crypto';
import { ROD_COLOURS } from '../src/constants/rodColours';
import type { Entitlement } from '../src/domain/billing/access';
import type {
  Bite,
  Cast,
  Catch,
  Marker,
  Photo,
  Rod,
  RodEvent,
  RodPlan,
  Session,
  Spot,
} from '../src/domain/records';
import { pickRodSetup } from '../src/domain/setup/rodSetup';
import type { SessionDraft } from '../src/domain/setup/sessionDraft';
import { DAY_MS, HOUR_MS } from '../src/domain/time';
import type { Credentials } from '../src/lib/auth/credentials';

/** Saturday 10 October 2026, 06:00 UTC. */
export const NOW = Date.UTC(2026, 9, 10, 6);

/** Returns a builder: a function that overrides fresh default values. */
function defineBuilder<T>(createDefaults: () => T) {
  return (overrides: Partial<T> = {}): T => ({ ...createDefaults(), ...overrides });
}

export const buildCredentials = defineBuilder<Credentials>(() => ({
  token: 'test-token',
  user: { id: randomUUID(), email: 'angler@example.com' },
}));

export const buildEntitlement = defineBuilder<Entitlement>(() => ({
  status: 'active',
  plan: 'yearly',
  expiresAt: NOW + 200 * DAY_MS,
}));

export const buildSpot = defineBuilder<Spot>(() => ({
  id: randomUUID(),
  name: 'North Bank',
  lat: 51.69,
  lon: -1.69,
  sectors: [],
  createdAt: NOW - 30 * DAY_MS,
  deleted: false,
}));

/** By default, a ten-hour session that started a day before `NOW`. */
export const buildSession = defineBuilder<Session>(() => ({
  id: randomUUID(),
  spotId: randomUUID(),
  sector: null,
  fishingType: 'carp',
  title: null,
  overnight: false,
  startedAt: NOW - DAY_MS,
  endedAt: NOW - DAY_MS + 10 * HOUR_MS,
  utcOffsetMinutes: 0,
  state: 'ended',
  rating: null,
  clonedFromId: null,
}));

export const buildRodPlan = defineBuilder<RodPlan>(() => ({
  name: 'Left',
  colour: ROD_COLOURS.red,
  markerId: null,
  timerMinutes: 20,
  distance: 60,
  distanceUnit: 'm',
  rig: 'Ronnie',
  hookBait: 'Pink pop-up',
  stickMix: null,
  groundbait: null,
}));

export const buildRod = defineBuilder<Rod>(() => ({
  ...buildRodPlan(),
  id: randomUUID(),
  sessionId: randomUUID(),
  slotIndex: 0,
  timerState: 'stopped',
  timerEndsAt: null,
  remainingSec: 0,
  timerChangedAt: null,
}));

export const buildMarker = defineBuilder<Marker>(() => ({
  id: randomUUID(),
  sessionId: randomUUID(),
  label: 'Gravel bar',
  distance: 60,
  distanceUnit: 'm',
  depthM: null,
  feature: null,
}));

export const buildCast = defineBuilder<Cast>(() => ({
  ...pickRodSetup(buildRodPlan()),
  id: randomUUID(),
  sessionId: randomUUID(),
  rodId: randomUUID(),
  startedAt: NOW - DAY_MS,
  endedAt: null,
  utcOffsetMinutes: 0,
}));

const buildRodEvent = defineBuilder<RodEvent>(() => ({
  id: randomUUID(),
  sessionId: randomUUID(),
  rodId: randomUUID(),
  castId: null,
  at: NOW - DAY_MS + HOUR_MS,
  utcOffsetMinutes: 0,
}));

export const buildBite = defineBuilder<Bite>(() => ({ ...buildRodEvent(), outcome: null }));

export const buildCatch = defineBuilder<Catch>(() => ({
  ...buildRodEvent(),
  biteId: null,
  species: 'common_carp',
  weightKg: 10,
  lengthCm: null,
  note: null,
  weatherSnapshotId: randomUUID(),
}));

export const buildPhoto = defineBuilder<Photo>(() => ({
  id: randomUUID(),
  sessionId: randomUUID(),
  catchId: randomUUID(),
  sortIndex: 0,
  remoteKey: null,
}));

export const buildSessionDraft = defineBuilder<SessionDraft>(() => ({
  spotId: randomUUID(),
  sector: null,
  fishingType: 'carp',
  title: null,
  overnight: false,
  clonedFromId: null,
  rods: [buildRodPlan()],
  markers: [],
}));
