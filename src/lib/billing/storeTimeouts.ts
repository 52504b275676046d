import { MINUTE_MS, SECOND_MS } from '../../domain/time';

/** For a call that the store answers without the user. */
export const STORE_QUERY_TIMEOUT_MS = 10 * SECOND_MS;

/** For a purchase or a restore, which wait while the user confirms or signs in to the store. */
export const STORE_PROMPT_TIMEOUT_MS = MINUTE_MS;
