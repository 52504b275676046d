import type { Emitter } from 'mitt';

export type AccountEvents = {
  /** This device committed a change to synced records. */
  recordsWritten: undefined;
  /** Records from the server were committed. */
  recordsPulled: undefined;
  /** A background task changed data that screens show but that does not sync. */
  deviceStateChanged: undefined;
  entitlementChanged: undefined;
  permissionChanged: undefined;
  watchCommandStored: undefined;
  syncRequested: undefined;
  weatherRequested: undefined;
  foregrounded: undefined;
  reconnected: undefined;
};

export type AccountEventName = keyof AccountEvents;

/** Returns a function that unsubscribes. */
export function subscribeToEvents(
  events: Emitter<AccountEvents>,
  eventNames: readonly AccountEventName[],
  listener: () => void,
): () => void {
  for (const eventName of eventNames) events.on(eventName, listener);
  return () => {
    for (const eventName of eventNames) events.off(eventName, listener);
  };
}
