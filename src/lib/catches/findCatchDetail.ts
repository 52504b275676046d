import { listPersonalBests } from '../../db/analytics/personalBests';
import { findRecord, getRecord } from '../../db/records';
import { listSessionSummaries } from '../../db/session/sessionSummaries';
import { listCatchPhotos } from '../../db/tables/photos';
import type { Cast, Catch, Photo, Rod, Spot } from '../../domain/records';
import type { SessionSummary } from '../../domain/session/sessionSummary';
import { describeCatchWeather, type CatchWeather } from '../../domain/weather/catchWeather';
import type { AccountContext } from '../account/accountContext';

export interface CatchDetail {
  catchRecord: Catch;
  sessionSummary: SessionSummary;
  /** Null until sync has delivered it. */
  rod: Rod | null;
  cast: Cast | null;
  spot: Spot | null;
  weather: CatchWeather;
  photos: Photo[];
  isPersonalBest: boolean;
}

/** Returns null if the catch or its session has been deleted. */
export async function findCatchDetail(
  { database }: AccountContext,
  catchId: string,
): Promise<CatchDetail | null> {
  const catchRecord = await findRecord(database, 'catch', catchId);
  if (catchRecord === null) return null;
  const [sessionSummary] = await listSessionSummaries(database, [catchRecord.sessionId]);
  if (sessionSummary === undefined) return null;

  const { rodId, castId, weatherSnapshotId } = catchRecord;
  const { spotId } = await getRecord(database, 'session', catchRecord.sessionId);
  const spot = await findRecord(database, 'spot', spotId);
  const snapshot = await findRecord(database, 'weatherSnapshot', weatherSnapshotId);
  const personalBests = await listPersonalBests(database);
  return {
    catchRecord,
    sessionSummary,
    rod: await findRecord(database, 'rod', rodId),
    cast: castId === null ? null : await findRecord(database, 'cast', castId),
    spot,
    weather: describeCatchWeather(snapshot, spot),
    photos: await listCatchPhotos(database, catchId),
    isPersonalBest: personalBests.some(({ id }) => id === catchId),
  };
}
