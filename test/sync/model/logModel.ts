/** What the angler did on any device, from which the surviving catches and photos follow. */
export interface LogModel {
  catches: ModelRecord[];
  photos: ModelRecord[];
  deletedIds: Set<string>;
}

interface ModelRecord {
  id: string;
  /** The records whose deletion also deletes this one. */
  parentIds: string[];
}

export function createLogModel(): LogModel {
  return { catches: [], photos: [], deletedIds: new Set() };
}

/** Returns the ids of the `records` that nobody deleted, sorted. */
export function listSurvivingIds(records: ModelRecord[], deletedIds: Set<string>): string[] {
  return records
    .filter(({ id, parentIds }) => ![id, ...parentIds].some((recordId) => deletedIds.has(recordId)))
    .map(({ id }) => id)
    .sort();
}
