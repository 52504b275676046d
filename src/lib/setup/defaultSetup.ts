import type { SqlExecutor } from '../../db/database';
import { findRecord } from '../../db/records';
import { getSettings } from '../../db/tables/settings';
import type { SetupPlan, SetupTemplate } from '../../domain/records';
import type { AccountContext } from '../account/accountContext';
import { assertFullAccess } from '../log/accessChecks';
import { writeLog } from '../log/writeLog';

/**
 * The same on every device, so that the template is still found after a sync conflict has replaced
 * the settings with ones that have no `defaultSetupId`.
 */
const DEFAULT_SETUP_ID = '00000000-0000-4000-8000-000000000002';

export async function findDefaultSetup(executor: SqlExecutor): Promise<SetupTemplate | null> {
  const { defaultSetupId } = await getSettings(executor);
  return findRecord(executor, 'setupTemplate', defaultSetupId ?? DEFAULT_SETUP_ID);
}

/** Overwrites the account's default template, or creates it. */
export function saveDefaultSetup(
  context: AccountContext,
  { rods, markers }: SetupPlan,
): Promise<void> {
  return writeLog(context, async (writer) => {
    await assertFullAccess(writer.transaction);
    const settings = await getSettings(writer.transaction);
    const id = settings.defaultSetupId ?? DEFAULT_SETUP_ID;
    const name = context.i18n.t('setup.rods.defaultSetupName');
    await writer.saveRecords('setupTemplate', [{ id, name, rods, markers }]);
    if (settings.defaultSetupId === null) {
      await writer.saveRecords('settings', [{ ...settings, defaultSetupId: id }]);
    }
  });
}
