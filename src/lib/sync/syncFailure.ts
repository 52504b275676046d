import { isAxiosError } from 'axios';
import { getApiErrorCode } from '../../api/errors';
import { UnsupportedRecordError } from './wireRecords';

export type SyncFailure = 'signInRequired' | 'updateRequired' | 'requestFailed' | 'unexpected';

export function classifySyncError(error: unknown): SyncFailure {
  if (error instanceof UnsupportedRecordError) return 'updateRequired';
  if (getApiErrorCode(error) === 'unauthorized') return 'signInRequired';
  return isAxiosError(error) ? 'requestFailed' : 'unexpected';
}

/** Whether a later run can succeed without the angler's action. */
export function isRetryableFailure(failure: SyncFailure): boolean {
  return failure === 'requestFailed' || failure === 'unexpected';
}
