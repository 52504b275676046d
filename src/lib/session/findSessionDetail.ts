import { findRecord } from '../../db/records';
import { listCountedCasts } from '../../db/session/countedCasts';
import { getSessionSummary } from '../../db/session/sessionSummaries';
import { listSessionBites } from '../../db/tables/bites';
import { listSessionCatches } from '../../db/tables/catches';
import { listSessionMarkers } from '../../db/tables/markers';
import { listSessionPhotos } from '../../db/tables/photos';
import { listSessionRods } from '../../db/tables/rods';
import { listSessionWeatherSnapshots } from '../../db/tables/weatherSnapshots';
import type { SessionDetail } from '../../domain/session/sessionDetail';
import type { AccountContext } from '../account/accountContext';

/** Reads in one transaction, so that a concurrent pull cannot leave totals and lists different. */
export function findSessionDetail(
  { database, services }: AccountContext,
  sessionId: string,
): Promise<SessionDetail | null> {
  return database.runTransaction(async (transaction) => {
    const session = await findRecord(transaction, 'session', sessionId);
    if (session === null) return null;

    const loadedAt = services.getCurrentTime();
    return {
      session,
      summary: await getSessionSummary(transaction, sessionId),
      spot: await findRecord(transaction, 'spot', session.spotId),
      rods: await listSessionRods(transaction, sessionId),
      markers: await listSessionMarkers(transaction, sessionId),
      casts: await listCountedCasts(transaction, sessionId, loadedAt),
      bites: await listSessionBites(transaction, sessionId),
      catches: await listSessionCatches(transaction, sessionId),
      photos: await listSessionPhotos(transaction, sessionId),
      weatherSnapshots: await listSessionWeatherSnapshots(transaction, sessionId),
      loadedAt,
    };
  });
}
