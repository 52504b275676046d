import { randomUUID } from 'node:crypto';

import { type SyncRecord, TOMBSTONE_VERSION } from '../../src/sync/recordSchema.js';

export type RecordType = SyncRecord['type'];

/** Looser than `SyncRecord`, so that a test can build an invalid record. */
export interface TestRecord {
  type: RecordType;
  id: string;
  version: number;
  updatedAt: string;
  deleted: boolean;
  data: object | null;
}

export const EARLIER = '2026-06-01T05:00:00.000Z';
export const LATER = '2026-06-01T05:00:00.001Z';

const sessionId = randomUUID();
const catchId = randomUUID();
const rodId = randomUUID();

const distance = { distance: 60, distanceUnit: 'm' };
const period = { startedAt: EARLIER, endedAt: null, utcOffsetMinutes: 120 };
const rodSetup = {
  ...distance,
  timerMinutes: 45,
  rig: 'Ronnie rig',
  hookBait: 'Pink wafter',
  stickMix: null,
  groundbait: null,
};
const rodPlan = { ...rodSetup, name: 'Left', colour: '#E5484D', markerId: null };
const marker = { ...distance, label: 'Gravel bar', depthM: 2.4, feature: null };
const rodEvent = { sessionId, rodId, castId: null, at: EARLIER, utcOffsetMinutes: 120 };

const DEFAULT_DATA: Record<RecordType, object> = {
  spot: {
    name: 'North Bank',
    lat: 52.1,
    lon: 5.2,
    sectors: ['Peg 4'],
    createdAt: EARLIER,
    deleted: false,
  },
  session: {
    ...period,
    spotId: randomUUID(),
    sector: null,
    fishingType: 'carp',
    title: null,
    overnight: false,
    state: 'running',
    rating: null,
    clonedFromId: null,
  },
  rod: {
    ...rodPlan,
    sessionId,
    slotIndex: 0,
    timerState: 'idle',
    timerEndsAt: null,
    remainingSec: 2700,
    timerChangedAt: null,
  },
  marker: { ...marker, sessionId },
  cast: { ...rodSetup, ...period, sessionId, rodId },
  bite: { ...rodEvent, outcome: null },
  catch: {
    ...rodEvent,
    biteId: null,
    species: 'common_carp',
    weightKg: 12.4,
    lengthCm: null,
    note: null,
    weatherSnapshotId: randomUUID(),
  },
  photo: { sessionId, catchId, sortIndex: 0, remoteKey: null },
  weatherSnapshot: {
    sessionId,
    catchId,
    at: EARLIER,
    tempC: 14,
    windKph: 12,
    windDirDeg: 230,
    cloudPct: 60,
    precipMm: 0.2,
    pressureHpa: null,
    credit: null,
  },
  setupTemplate: { name: 'Default', rods: [rodPlan], markers: [{ ...marker, id: randomUUID() }] },
  settings: { locale: null, unitWeight: 'kg', unitDistance: 'm', defaultSetupId: null },
};

export function buildRecord(type: RecordType, data: object = {}): TestRecord {
  return {
    type,
    id: randomUUID(),
    version: 1,
    updatedAt: EARLIER,
    deleted: false,
    data: { ...DEFAULT_DATA[type], ...data },
  };
}

export function buildRecords(count: number, type: RecordType, data: object = {}): TestRecord[] {
  return Array.from({ length: count }, () => buildRecord(type, data));
}

export function buildTombstone(record: TestRecord): TestRecord {
  return { ...record, version: TOMBSTONE_VERSION, deleted: true, data: null };
}

export function listIds(records: { id: string }[]): string[] {
  return records.map((record) => record.id).sort();
}
