import type { Pool, PoolClient } from 'pg';

import type { User } from './schemas.js';

const CODE_LIFETIME_MINUTES = 10;

export interface CodeAttempt {
  attemptCount: number;
  isMatch: boolean;
}

/** Includes the user's sync position, so that a pull with nothing new needs no second query. */
export interface AuthenticatedUser extends User {
  changeSequence: number;
  syncEpoch: string;
}

export async function replaceCode(pool: Pool, email: string, codeHash: Buffer): Promise<void> {
  await pool.query(
    `INSERT INTO sign_in_codes (email, code_hash, expires_at)
     VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (email) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [email, codeHash, CODE_LIFETIME_MINUTES],
  );
}

/** Counts and compares in one statement. Returns undefined if `email` has no unexpired code. */
export async function recordCodeAttempt(
  pool: Pool,
  email: string,
  codeHash: Buffer,
): Promise<CodeAttempt | undefined> {
  const { rows } = await pool.query<CodeAttempt>(
    `UPDATE sign_in_codes
     SET attempt_count = attempt_count + 1
     WHERE email = $1 AND expires_at > now()
     RETURNING attempt_count AS "attemptCount", code_hash = $2 AS "isMatch"`,
    [email, codeHash],
  );
  return rows[0];
}

/** Returns false if a concurrent request has used or replaced the code. */
export async function deleteCode(
  client: PoolClient,
  email: string,
  codeHash: Buffer,
): Promise<boolean> {
  const { rowCount } = await client.query(
    'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2',
    [email, codeHash],
  );
  return rowCount === 1;
}

export async function deleteExpiredCodes(pool: Pool): Promise<void> {
  await pool.query('DELETE FROM sign_in_codes WHERE expires_at <= now()');
}

export async function upsertUser(client: PoolClient, email: string): Promise<User> {
  // DO NOTHING would return no row for an existing user.
  const { rows } = await client.query<User>(
    `INSERT INTO users (email)
     VALUES ($1)
     ON CONFLICT (email) DO UPDATE SET email = excluded.email
     RETURNING id, email`,
    [email],
  );
  const [user] = rows;
  if (!user) {
    throw new Error('The upsert into users must return one row, received none');
  }
  return user;
}

export async function insertToken(
  client: PoolClient,
  userId: string,
  tokenHash: Buffer,
): Promise<void> {
  await client.query('INSERT INTO auth_tokens (token_hash, user_id) VALUES ($1, $2)', [
    tokenHash,
    userId,
  ]);
}

export async function deleteToken(pool: Pool, tokenHash: Buffer): Promise<void> {
  await pool.query('DELETE FROM auth_tokens WHERE token_hash = $1', [tokenHash]);
}

export async function findUserByToken(
  pool: Pool,
  tokenHash: Buffer,
): Promise<AuthenticatedUser | undefined> {
  // pg returns bigint as a string, and float8 as a number.
  const { rows } = await pool.query<AuthenticatedUser>({
    name: 'find_user_by_token',
    text: `SELECT users.id, users.email, users.change_sequence::float8 AS "changeSequence",
                  (SELECT sync_epoch FROM sync_state) AS "syncEpoch"
           FROM auth_tokens
           JOIN users ON users.id = auth_tokens.user_id
           WHERE auth_tokens.token_hash = $1`,
    values: [tokenHash],
  });
  return rows[0];
}
