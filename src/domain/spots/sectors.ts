import { createGroupingKey } from '../text';
import { sortByRating } from './spotSummary';

export interface SectorTotals {
  /** Null for the sessions that have no sector. */
  name: string | null;
  sessionCount: number;
  averageRating: number | null;
  catchCount: number;
  rodHours: number;
}

/** A sector in the spot form. `originalName` is null for one that has been added. */
export interface SectorEdit {
  originalName: string | null;
  name: string;
}

const UNFISHED_TOTALS = { sessionCount: 0, averageRating: null, catchCount: 0, rodHours: 0 };

export function isSameSector(first: string | null, second: string | null): boolean {
  return createGroupingKey(first) === createGroupingKey(second);
}

/** Returns the name that `sector` has after `edits`. A removed sector keeps its name. */
export function applySectorEdits(sector: string | null, edits: SectorEdit[]): string | null {
  if (sector === null) return null;
  return edits.find(({ originalName }) => isSameSector(originalName, sector))?.name ?? sector;
}

/** Returns the spot's sectors and any others that its sessions name, best rated first. */
export function rankSectors(spotSectors: string[], fishedSectors: SectorTotals[]): SectorTotals[] {
  const listedSectors = spotSectors.map((name) => ({
    ...(fishedSectors.find((sector) => isSameSector(sector.name, name)) ?? UNFISHED_TOTALS),
    name,
  }));
  const unlistedSectors = fishedSectors.filter(
    (sector) => !spotSectors.some((name) => isSameSector(sector.name, name)),
  );
  return sortByRating([...listedSectors, ...unlistedSectors]);
}
