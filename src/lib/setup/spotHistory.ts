import type { SqlExecutor } from '../../db/database';
import { getRecord } from '../../db/records';
import {
  findLastMarkedSessionId,
  listSetupUsages,
  listSpotPositions,
} from '../../db/setup/setupHistory';
import { listSessionMarkers } from '../../db/tables/markers';
import type { MarkerPlan, Session } from '../../domain/records';
import {
  SUGGESTION_RADIUS_METRES,
  suggestSetup,
  type SetupSuggestion,
} from '../../domain/setup/setupSuggestion';
import { getMetresBetween } from '../../domain/spots/coordinates';
import type { AccountContext } from '../account/accountContext';

export async function loadSetupSuggestion(
  { database, services }: AccountContext,
  spotId: string,
): Promise<SetupSuggestion | null> {
  const spot = await getRecord(database, 'spot', spotId);
  const nearbySpotIds = (await listSpotPositions(database))
    .filter((position) => getMetresBetween(spot, position) <= SUGGESTION_RADIUS_METRES)
    .map(({ id }) => id);
  return suggestSetup(await listSetupUsages(database, nearbySpotIds, services.getCurrentTime()));
}

/** Returns the markers of the latest session that had any in this sector of this spot. */
export async function listLastMarkers(
  { database }: AccountContext,
  location: Pick<Session, 'spotId' | 'sector'>,
): Promise<MarkerPlan[]> {
  const sessionId = await findLastMarkedSessionId(database, location);
  return sessionId === null ? [] : listMarkerPlans(database, sessionId);
}

export async function listMarkerPlans(
  executor: SqlExecutor,
  sourceSessionId: string,
): Promise<MarkerPlan[]> {
  const markers = await listSessionMarkers(executor, sourceSessionId);
  return markers.map(({ sessionId, ...markerPlan }) => markerPlan);
}
