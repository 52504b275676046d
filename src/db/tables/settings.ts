import { SETTINGS_ID, type Settings } from '../../domain/records';
import type { SqlExecutor } from '../database';

const DEFAULT_SETTINGS: Settings = {
  id: SETTINGS_ID,
  locale: null,
  unitWeight: 'kg',
  unitDistance: 'm',
  defaultSetupId: null,
};

const SELECT_SETTINGS = `
  SELECT
    id, locale, unit_weight AS unitWeight, unit_distance AS unitDistance,
    default_setup_id AS defaultSetupId
  FROM settings`;

export function upsertSettings(executor: SqlExecutor, records: readonly Settings[]): Promise<void> {
  return executor.runBatch(
    `INSERT OR REPLACE INTO settings (
       id, locale, unit_weight, unit_distance, default_setup_id
     ) VALUES (
       :id, :locale, :unitWeight, :unitDistance, :defaultSetupId
     )`,
    records,
  );
}

export function listSettingsByIds(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<Settings[]> {
  return executor.getAll(`${SELECT_SETTINGS} WHERE id IN (SELECT value FROM json_each(:ids))`, {
    ids: JSON.stringify(ids),
  });
}

/** The defaults are never written, so a new device cannot overwrite the account's settings. */
export async function getSettings(executor: SqlExecutor): Promise<Settings> {
  const [settings] = await listSettingsByIds(executor, [SETTINGS_ID]);
  return settings ?? DEFAULT_SETTINGS;
}
