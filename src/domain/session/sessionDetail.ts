import type {
  Bite,
  Cast,
  Catch,
  Marker,
  Photo,
  Rod,
  Session,
  Spot,
  WeatherSnapshot,
} from '../records';
import type { SessionSummary } from './sessionSummary';

/** `countedUntil` is the instant until which the cast counts towards rod-hours. */
export type CountedCast = Cast & { countedUntil: number };

/** A session with its records. Casts, bites and catches are in time order. */
export interface SessionDetail {
  session: Session;
  summary: SessionSummary;
  /** Null while a first sync has delivered the session but not yet its spot. */
  spot: Spot | null;
  rods: Rod[];
  markers: Marker[];
  casts: CountedCast[];
  bites: Bite[];
  catches: Catch[];
  photos: Photo[];
  weatherSnapshots: WeatherSnapshot[];
  loadedAt: number;
}
