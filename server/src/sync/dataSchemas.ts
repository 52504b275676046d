/**
 * The `data` of each record type. It mirrors the app's src/domain/records.ts and limits.ts.
 *
 * Indexes, `remainingSec` and the order of instants are deliberately unbounded: two offline devices
 * can each add a sixth rod, and their clocks can disagree.
 */
import { z } from 'zod';

import { LOCALES } from '../locales.js';
import {
  createListSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  makeNullable,
} from './fieldSchemas.js';

const MAX_ROD_COUNT = 6;
const MAX_MARKER_COUNT = 20;
const MAX_SECTOR_COUNT = 200;
const MAX_UTC_OFFSET_MINUTES = 18 * 60;

const nameSchema = createTextSchema(60);
const setupTextSchema = createTextSchema(80);
const longTextSchema = createTextSchema(2000);
const distanceUnitSchema = z.enum(['m', 'wraps']);
const utcOffsetSchema = z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES);
const readingSchema = makeNullable(z.number());

const distanceFields = { distance: z.number().min(0).max(500), distanceUnit: distanceUnitSchema };

const periodFields = {
  startedAt: instantSchema,
  endedAt: makeNullable(instantSchema),
  utcOffsetMinutes: utcOffsetSchema,
};

const rodSetupFields = {
  ...distanceFields,
  timerMinutes: z.number().min(1).max(600),
  rig: setupTextSchema,
  hookBait: setupTextSchema,
  stickMix: makeNullable(setupTextSchema),
  groundbait: makeNullable(setupTextSchema),
};

const rodPlanFields = {
  ...rodSetupFields,
  name: nameSchema,
  colour: z.string().regex(/^#[0-9a-fA-F]{6}$/, 'must have the form #RRGGBB'),
  markerId: makeNullable(idSchema),
};

const markerFields = {
  ...distanceFields,
  label: nameSchema,
  depthM: makeNullable(z.number().min(0).max(200)),
  feature: makeNullable(setupTextSchema),
};

const rodEventFields = {
  sessionId: idSchema,
  rodId: idSchema,
  castId: makeNullable(idSchema),
  at: instantSchema,
  utcOffsetMinutes: utcOffsetSchema,
};

export const spotDataSchema = z.strictObject({
  name: nameSchema.min(1),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  sectors: createListSchema(nameSchema, MAX_SECTOR_COUNT),
  createdAt: instantSchema,
  deleted: z.boolean(),
});

export const sessionDataSchema = z.strictObject({
  ...periodFields,
  spotId: idSchema,
  sector: makeNullable(nameSchema),
  fishingType: z.enum(['carp', 'feeder', 'match', 'predator', 'float', 'other']),
  title: makeNullable(nameSchema),
  overnight: z.boolean(),
  state: z.enum(['running', 'ended']),
  rating: makeNullable(z.int().min(1).max(5)),
  clonedFromId: makeNullable(idSchema),
});

export const rodDataSchema = z.strictObject({
  ...rodPlanFields,
  sessionId: idSchema,
  slotIndex: z.int().min(0),
  timerState: z.enum(['idle', 'running', 'paused', 'stopped']),
  timerEndsAt: makeNullable(instantSchema),
  remainingSec: z.number().min(0),
  timerChangedAt: makeNullable(instantSchema),
});

export const markerDataSchema = z.strictObject({ ...markerFields, sessionId: idSchema });

export const castDataSchema = z.strictObject({
  ...rodSetupFields,
  ...periodFields,
  sessionId: idSchema,
  rodId: idSchema,
});

export const biteDataSchema = z.strictObject({
  ...rodEventFields,
  outcome: makeNullable(z.enum(['missed', 'landed', 'lost'])),
});

export const catchDataSchema = z.strictObject({
  ...rodEventFields,
  biteId: makeNullable(idSchema),
  species: nameSchema.min(1),
  weightKg: z.number().min(0.01).max(60),
  lengthCm: makeNullable(z.number().min(1).max(300)),
  note: makeNullable(longTextSchema),
  weatherSnapshotId: idSchema,
});

export const photoDataSchema = z.strictObject({
  sessionId: idSchema,
  catchId: idSchema,
  sortIndex: z.int().min(0),
  remoteKey: makeNullable(longTextSchema),
});

export const weatherSnapshotDataSchema = z.strictObject({
  sessionId: idSchema,
  catchId: idSchema,
  at: instantSchema,
  tempC: readingSchema,
  windKph: readingSchema,
  windDirDeg: readingSchema,
  cloudPct: readingSchema,
  precipMm: readingSchema,
  pressureHpa: readingSchema,
  credit: makeNullable(longTextSchema),
});

const rodPlanSchema = z.strictObject(rodPlanFields).meta({ id: 'RodPlan' });
const markerPlanSchema = z
  .strictObject({ id: idSchema, ...markerFields })
  .meta({ id: 'MarkerPlan' });

export const setupTemplateDataSchema = z.strictObject({
  name: nameSchema,
  rods: createListSchema(rodPlanSchema, MAX_ROD_COUNT),
  markers: createListSchema(markerPlanSchema, MAX_MARKER_COUNT),
});

export const settingsDataSchema = z.strictObject({
  locale: makeNullable(z.enum(LOCALES)),
  unitWeight: z.enum(['kg', 'lb']),
  unitDistance: distanceUnitSchema,
  defaultSetupId: makeNullable(idSchema),
});
