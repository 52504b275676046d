/**
 * Converts each record type between its wire form and its device form. The objects are strict, so
 * that a field added by a newer app version fails to parse and is never stripped. Value limits are
 * left to the server.
 */
import { z } from 'zod';
import type { WireRecord } from '../../api/sync';
import {
  DISTANCE_UNITS,
  FISHING_TYPES,
  LOCALES,
  WEIGHT_UNITS,
  type RecordByType,
  type RecordType,
} from '../../domain/records';

type WireData<Type extends RecordType> = Extract<WireRecord, { type: Type }>['data'];

type RecordCodecs = {
  [Type in RecordType]: z.ZodType<RecordByType[Type], WireData<Type> & { id: string }>;
};

/** ISO 8601 on the wire, and epoch milliseconds on the device. */
export const instantCodec = z.codec(z.string(), z.number(), {
  decode: (text) => Date.parse(text),
  encode: (instant) => new Date(instant).toISOString(),
});

const distanceFields = { distance: z.number(), distanceUnit: z.enum(DISTANCE_UNITS) };

const periodFields = {
  startedAt: instantCodec,
  endedAt: instantCodec.nullable(),
  utcOffsetMinutes: z.number(),
};

const rodSetupFields = {
  ...distanceFields,
  timerMinutes: z.number(),
  rig: z.string(),
  hookBait: z.string(),
  stickMix: z.string().nullable(),
  groundbait: z.string().nullable(),
};

const rodPlanFields = {
  ...rodSetupFields,
  name: z.string(),
  colour: z.string(),
  markerId: z.string().nullable(),
};

const markerPlanFields = {
  ...distanceFields,
  id: z.string(),
  label: z.string(),
  depthM: z.number().nullable(),
  feature: z.string().nullable(),
};

const sessionChildFields = { id: z.string(), sessionId: z.string() };

const rodEventFields = {
  ...sessionChildFields,
  rodId: z.string(),
  castId: z.string().nullable(),
  at: instantCodec,
  utcOffsetMinutes: z.number(),
};

export const RECORD_CODECS: RecordCodecs = {
  spot: z.strictObject({
    id: z.string(),
    name: z.string(),
    lat: z.number(),
    lon: z.number(),
    sectors: z.array(z.string()),
    createdAt: instantCodec,
    deleted: z.boolean(),
  }),
  session: z.strictObject({
    ...periodFields,
    id: z.string(),
    spotId: z.string(),
    sector: z.string().nullable(),
    fishingType: z.enum(FISHING_TYPES),
    title: z.string().nullable(),
    overnight: z.boolean(),
    state: z.enum(['running', 'ended']),
    rating: z.number().nullable(),
    clonedFromId: z.string().nullable(),
  }),
  rod: z.strictObject({
    ...sessionChildFields,
    ...rodPlanFields,
    slotIndex: z.number(),
    timerState: z.enum(['idle', 'running', 'paused', 'stopped']),
    timerEndsAt: instantCodec.nullable(),
    remainingSec: z.number(),
    timerChangedAt: instantCodec.nullable(),
  }),
  marker: z.strictObject({ ...sessionChildFields, ...markerPlanFields }),
  cast: z.strictObject({
    ...sessionChildFields,
    ...rodSetupFields,
    ...periodFields,
    rodId: z.string(),
  }),
  bite: z.strictObject({
    ...rodEventFields,
    outcome: z.enum(['missed', 'landed', 'lost']).nullable(),
  }),
  catch: z.strictObject({
    ...rodEventFields,
    biteId: z.string().nullable(),
    species: z.string(),
    weightKg: z.number(),
    lengthCm: z.number().nullable(),
    note: z.string().nullable(),
    weatherSnapshotId: z.string(),
  }),
  photo: z.strictObject({
    ...sessionChildFields,
    catchId: z.string(),
    sortIndex: z.number(),
    remoteKey: z.string().nullable(),
  }),
  weatherSnapshot: z.strictObject({
    ...sessionChildFields,
    catchId: z.string(),
    at: instantCodec,
    tempC: z.number().nullable(),
    windKph: z.number().nullable(),
    windDirDeg: z.number().nullable(),
    cloudPct: z.number().nullable(),
    precipMm: z.number().nullable(),
    pressureHpa: z.number().nullable(),
    credit: z.string().nullable(),
  }),
  setupTemplate: z.strictObject({
    id: z.string(),
    name: z.string(),
    rods: z.array(z.strictObject(rodPlanFields)),
    markers: z.array(z.strictObject(markerPlanFields)),
  }),
  settings: z.strictObject({
    id: z.string(),
    locale: z.enum(LOCALES).nullable(),
    unitWeight: z.enum(WEIGHT_UNITS),
    unitDistance: z.enum(DISTANCE_UNITS),
    defaultSetupId: z.string().nullable(),
  }),
};
