import type { Pool, PoolClient } from 'pg';

export async function isPhotoDeleted(
  client: PoolClient,
  userId: string,
  photoId: string,
): Promise<boolean> {
  const { rowCount } = await client.query(
    `SELECT 1 FROM records WHERE user_id = $1 AND type = 'photo' AND id = $2 AND data IS NULL`,
    [userId, photoId],
  );
  return rowCount === 1;
}

export async function insertPendingDeletions(client: PoolClient, paths: string[]): Promise<void> {
  await client.query(
    'INSERT INTO pending_file_deletions (path) SELECT unnest($1::text[]) ON CONFLICT DO NOTHING',
    [paths],
  );
}

export async function listPendingDeletions(pool: Pool): Promise<string[]> {
  const { rows } = await pool.query<{ path: string }>('SELECT path FROM pending_file_deletions');
  return rows.map((row) => row.path);
}

export async function completePendingDeletions(pool: Pool, paths: string[]): Promise<void> {
  await pool.query('DELETE FROM pending_file_deletions WHERE path = ANY ($1)', [paths]);
}
