import type { SetupTotals } from '../../domain/analytics/report';
import { HOUR_MS } from '../../domain/time';
import type { SqlExecutor } from '../database';
import { CATCH_IN_SCOPE_SQL, CLIPPED_CASTS_SQL, type ReportScope } from './scope';

/**
 * Returns each rig, bait and stick mix that was in the water. SQLite takes `cast_rowid` from the
 * row that MAX selects, so a setup is spelled as on its latest cast.
 */
export function listSetupTotals(executor: SqlExecutor, scope: ReportScope): Promise<SetupTotals[]> {
  return executor.getAll(
    `WITH
       clipped_casts AS MATERIALIZED (${CLIPPED_CASTS_SQL}),
       usages AS (
         SELECT
           rig_key, hook_bait_key, stick_mix_key, cast_rowid,
           MAX(started_at) AS lastUsedAt,
           TOTAL(local_end - local_start) / ${HOUR_MS} AS rodHours
         FROM clipped_casts
         WHERE local_start < local_end
         GROUP BY rig_key, hook_bait_key, stick_mix_key
       ),
       catch_counts AS (
         SELECT rig_key, hook_bait_key, stick_mix_key, COUNT(*) AS catchCount
         FROM sessions
         CROSS JOIN catches ON catches.session_id = sessions.id
         CROSS JOIN casts ON casts.id = catches.cast_id
         WHERE ${CATCH_IN_SCOPE_SQL}
         GROUP BY rig_key, hook_bait_key, stick_mix_key
       )
     SELECT
       casts.rig, casts.hook_bait AS hookBait, casts.stick_mix AS stickMix, rodHours, lastUsedAt,
       COALESCE(catchCount, 0) AS catchCount
     FROM usages
     LEFT JOIN catch_counts USING (rig_key, hook_bait_key, stick_mix_key)
     CROSS JOIN casts ON casts.rowid = usages.cast_rowid`,
    scope,
  );
}
