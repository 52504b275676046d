import type { SessionDraft } from '../../domain/setup/sessionDraft';
import type { SqlExecutor } from '../database';
import { deleteDeviceState, readDeviceState, writeDeviceState } from '../deviceState';

const STATE_KEY = 'sessionDraft';

export function readSessionDraft(executor: SqlExecutor): Promise<SessionDraft | null> {
  return readDeviceState(executor, STATE_KEY);
}

export function writeSessionDraft(executor: SqlExecutor, draft: SessionDraft): Promise<void> {
  return writeDeviceState(executor, STATE_KEY, draft);
}

export function deleteSessionDraft(executor: SqlExecutor): Promise<void> {
  return deleteDeviceState(executor, STATE_KEY);
}
