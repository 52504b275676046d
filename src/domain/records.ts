/**
 * The synced records as the device holds them. Instants are epoch milliseconds, and
 * `utcOffsetMinutes` is the device's offset when the event happened, positive east of Greenwich.
 */

export const FISHING_TYPES = ['carp', 'feeder', 'match', 'predator', 'float', 'other'] as const;
export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export const DISTANCE_UNITS = ['m', 'wraps'] as const;
export const LOCALES = ['en', 'de', 'fr', 'nl', 'pl', 'ro'] as const;

export type FishingType = (typeof FISHING_TYPES)[number];
export type WeightUnit = (typeof WEIGHT_UNITS)[number];
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
export type Locale = (typeof LOCALES)[number];
export type TimerState = 'idle' | 'running' | 'paused' | 'stopped';
export type BiteOutcome = 'missed' | 'landed' | 'lost';

export type Coordinates = { lat: number; lon: number };

/** A distance in the unit that it was entered in. */
export type Distance = { distance: number; distanceUnit: DistanceUnit };

export type Spot = Coordinates & {
  id: string;
  name: string;
  sectors: string[];
  createdAt: number;
  /** A soft delete: the spot leaves lists and the map, and its sessions keep its name. */
  deleted: boolean;
};

/** A session becomes a record at Start. Until then it is a `SessionDraft` on one device. */
export type Session = {
  id: string;
  spotId: string;
  sector: string | null;
  fishingType: FishingType;
  title: string | null;
  overnight: boolean;
  startedAt: number;
  endedAt: number | null;
  utcOffsetMinutes: number;
  state: 'running' | 'ended';
  rating: number | null;
  clonedFromId: string | null;
};

/** What a cast copies from its rod. `rig` and `hookBait` are empty strings until entered. */
export type RodSetup = Distance & {
  timerMinutes: number;
  rig: string;
  hookBait: string;
  stickMix: string | null;
  groundbait: string | null;
};

/** A rod apart from any session, as a draft or a template holds it. */
export type RodPlan = RodSetup & { name: string; colour: string; markerId: string | null };

export type RodTimer = { timerState: TimerState; timerEndsAt: number | null; remainingSec: number };

export type Rod = RodPlan &
  RodTimer & {
    id: string;
    sessionId: string;
    slotIndex: number;
    /** When the last timer command was given. A delayed command older than this is stale. */
    timerChangedAt: number | null;
  };

/** A marker apart from any session, as a draft or a template holds it. */
export type MarkerPlan = Distance & {
  id: string;
  label: string;
  depthM: number | null;
  feature: string | null;
};

export type Marker = MarkerPlan & { sessionId: string };

/** One period of a bait in the water. */
export type Cast = RodSetup & {
  id: string;
  sessionId: string;
  rodId: string;
  startedAt: number;
  endedAt: number | null;
  utcOffsetMinutes: number;
};

/** What a bite and a catch have in common. */
export type RodEvent = {
  id: string;
  sessionId: string;
  rodId: string;
  castId: string | null;
  at: number;
  utcOffsetMinutes: number;
};

/** `outcome` is null until known, and reports count null as missed. */
export type Bite = RodEvent & { outcome: BiteOutcome | null };

export type Catch = RodEvent & {
  biteId: string | null;
  /** A key of `SPECIES_KEYS`, or free text as typed. */
  species: string;
  weightKg: number;
  lengthCm: number | null;
  note: string | null;
  /** The weather is pending until a snapshot with this id exists. */
  weatherSnapshotId: string;
};

export type Photo = {
  id: string;
  sessionId: string;
  catchId: string;
  sortIndex: number;
  /** Null until the file has been uploaded. */
  remoteKey: string | null;
};

/** A snapshot whose readings are all null means that the weather is unavailable. */
export type WeatherSnapshot = {
  id: string;
  sessionId: string;
  catchId: string;
  at: number;
  tempC: number | null;
  windKph: number | null;
  windDirDeg: number | null;
  cloudPct: number | null;
  precipMm: number | null;
  pressureHpa: number | null;
  /** The attribution that the weather provider's licence requires. */
  credit: string | null;
};

/** Rods in slot order, with the markers that their `markerId` values refer to. */
export type SetupPlan = { rods: RodPlan[]; markers: MarkerPlan[] };

export type SetupTemplate = SetupPlan & { id: string; name: string };

export type Settings = {
  id: string;
  /** Null follows the device's language. */
  locale: Locale | null;
  unitWeight: WeightUnit;
  unitDistance: DistanceUnit;
  defaultSetupId: string | null;
};

export interface RecordByType {
  spot: Spot;
  session: Session;
  rod: Rod;
  marker: Marker;
  cast: Cast;
  bite: Bite;
  catch: Catch;
  photo: Photo;
  weatherSnapshot: WeatherSnapshot;
  setupTemplate: SetupTemplate;
  settings: Settings;
}

export type RecordType = keyof RecordByType;

/** The id of an account's only `settings` record. */
export const SETTINGS_ID = '00000000-0000-4000-8000-000000000001';

/** The version of every tombstone. No edit reaches it, so a deletion wins every conflict. */
export const TOMBSTONE_VERSION = 2 ** 31 - 1;
