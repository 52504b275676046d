/** Each code has a sentence for the angler under `errors` in the translations. */
export type RuleErrorCode =
  | 'subscriptionRequired'
  | 'recordNotFound'
  | 'sessionAlreadyRunning'
  | 'sessionStillRunning'
  | 'sessionEnded'
  | 'rodCountOutOfRange'
  | 'rodColourTaken'
  | 'timeOutsideSession';

/** A use case refused an action because of a product rule. Repeating the action cannot succeed. */
export class RuleError extends Error {
  readonly code: RuleErrorCode;

  constructor(code: RuleErrorCode, message: string) {
    super(message);
    this.name = 'RuleError';
    this.code = code;
  }
}
