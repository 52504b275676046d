import type { Photo } from '../../domain/records';
import type { SqlExecutor } from '../database';

const SELECT_PHOTOS = `
  SELECT
    id, session_id AS sessionId, catch_id AS catchId, sort_index AS sortIndex,
    remote_key AS remoteKey
  FROM photos`;

export function upsertPhotos(executor: SqlExecutor, photos: readonly Photo[]): Promise<void> {
  return executor.runBatch(
    `INSERT OR REPLACE INTO photos (
       id, session_id, catch_id, sort_index, remote_key
     ) VALUES (
       :id, :sessionId, :catchId, :sortIndex, :remoteKey
     )`,
    photos,
  );
}

export function listPhotosByIds(executor: SqlExecutor, ids: readonly string[]): Promise<Photo[]> {
  return executor.getAll(`${SELECT_PHOTOS} WHERE id IN (SELECT value FROM json_each(:ids))`, {
    ids: JSON.stringify(ids),
  });
}

export function listSessionPhotos(executor: SqlExecutor, sessionId: string): Promise<Photo[]> {
  return executor.getAll(`${SELECT_PHOTOS} WHERE session_id = :sessionId ORDER BY sort_index, id`, {
    sessionId,
  });
}

export function listCatchPhotos(executor: SqlExecutor, catchId: string): Promise<Photo[]> {
  return executor.getAll(`${SELECT_PHOTOS} WHERE catch_id = :catchId ORDER BY sort_index, id`, {
    catchId,
  });
}
