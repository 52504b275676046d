import { getSettings } from '../../db/tables/settings';
import type { Settings } from '../../domain/records';
import type { AccountContext } from '../account/accountContext';
import { writeLog } from '../log/writeLog';

/** Needs no subscription. */
export function updateSettings(
  context: AccountContext,
  changes: Partial<Omit<Settings, 'id'>>,
): Promise<void> {
  return writeLog(context, async (writer) => {
    const settings = await getSettings(writer.transaction);
    await writer.saveRecords('settings', [{ ...settings, ...changes }]);
  });
}
