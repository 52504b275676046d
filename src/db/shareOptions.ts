import { DEFAULT_SHARE_OPTIONS, type ShareOptions } from '../domain/shareOptions';
import type { SqlExecutor } from './database';
import { readDeviceState, writeDeviceState } from './deviceState';

const STATE_KEY = 'shareOptions';

export async function readShareOptions(executor: SqlExecutor): Promise<ShareOptions> {
  return (await readDeviceState<ShareOptions>(executor, STATE_KEY)) ?? DEFAULT_SHARE_OPTIONS;
}

export function writeShareOptions(executor: SqlExecutor, options: ShareOptions): Promise<void> {
  return writeDeviceState(executor, STATE_KEY, options);
}
