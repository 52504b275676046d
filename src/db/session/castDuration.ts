/**
 * The instant until which a cast counts towards rod-hours: the earliest of its own end, its rod's
 * next cast and its session's end. Casts from two devices therefore never overlap. Among casts
 * with one `started_at`, closed ones come first.
 *
 * The statement must join `casts` and `sessions` under those names, and bind `:now`.
 */
export const CAST_END_SQL = `
  MAX(casts.started_at, MIN(
    COALESCE(sessions.ended_at, :now),
    COALESCE(casts.ended_at, sessions.ended_at, :now),
    COALESCE((
      SELECT next.started_at
      FROM casts AS next
      WHERE next.rod_id = casts.rod_id
        AND next.started_at >= casts.started_at
        AND next.rowid <> casts.rowid
        AND (
          next.started_at > casts.started_at
          OR (next.ended_at IS NULL, COALESCE(next.ended_at, 0), next.id)
            > (casts.ended_at IS NULL, COALESCE(casts.ended_at, 0), casts.id)
        )
      ORDER BY next.started_at
      LIMIT 1
    ), sessions.ended_at, :now)
  ))`;
