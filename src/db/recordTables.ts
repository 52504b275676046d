import type { RecordByType, RecordType } from '../domain/records';
import type { SqlExecutor } from './database';
import { listBitesByIds, upsertBites } from './tables/bites';
import { listCastsByIds, upsertCasts } from './tables/casts';
import { listCatchesByIds, upsertCatches } from './tables/catches';
import { listMarkersByIds, upsertMarkers } from './tables/markers';
import { listPhotosByIds, upsertPhotos } from './tables/photos';
import { listRodsByIds, upsertRods } from './tables/rods';
import { listSessionsByIds, upsertSessions } from './tables/sessions';
import { listSettingsByIds, upsertSettings } from './tables/settings';
import { listSetupTemplatesByIds, upsertSetupTemplates } from './tables/setupTemplates';
import { listSpotsByIds, upsertSpots } from './tables/spots';
import { listWeatherSnapshotsByIds, upsertWeatherSnapshots } from './tables/weatherSnapshots';

interface RecordTable<Row> {
  name: string;
  /** Leaves SyncMeta unchanged. Local changes go through `saveRecords`. */
  upsertRows: (executor: SqlExecutor, rows: readonly Row[]) => Promise<void>;
  listRowsByIds: (executor: SqlExecutor, ids: readonly string[]) => Promise<Row[]>;
}

export const RECORD_TABLES: { [Type in RecordType]: RecordTable<RecordByType[Type]> } = {
  spot: { name: 'spots', upsertRows: upsertSpots, listRowsByIds: listSpotsByIds },
  session: { name: 'sessions', upsertRows: upsertSessions, listRowsByIds: listSessionsByIds },
  rod: { name: 'rods', upsertRows: upsertRods, listRowsByIds: listRodsByIds },
  marker: { name: 'markers', upsertRows: upsertMarkers, listRowsByIds: listMarkersByIds },
  cast: { name: 'casts', upsertRows: upsertCasts, listRowsByIds: listCastsByIds },
  bite: { name: 'bites', upsertRows: upsertBites, listRowsByIds: listBitesByIds },
  catch: { name: 'catches', upsertRows: upsertCatches, listRowsByIds: listCatchesByIds },
  photo: { name: 'photos', upsertRows: upsertPhotos, listRowsByIds: listPhotosByIds },
  weatherSnapshot: {
    name: 'weather_snapshots',
    upsertRows: upsertWeatherSnapshots,
    listRowsByIds: listWeatherSnapshotsByIds,
  },
  setupTemplate: {
    name: 'setup_templates',
    upsertRows: upsertSetupTemplates,
    listRowsByIds: listSetupTemplatesByIds,
  },
  settings: { name: 'settings', upsertRows: upsertSettings, listRowsByIds: listSettingsByIds },
};
