import { Mutex } from 'async-mutex';
import type { AccountContext } from './accountContext';
import { subscribeToEvents, type AccountEventName } from './accountEvents';

/** Stops a background task. A returned promise resolves when the task's last run has finished. */
export type StopTask = () => void | Promise<void>;

/**
 * Runs `task` now and after each of `eventNames`. Runs never overlap, and the events that arrive
 * during a run cause one more. `signal` aborts when the task is stopped.
 */
export function startEventTask(
  context: AccountContext,
  eventNames: readonly AccountEventName[],
  task: (context: AccountContext, signal: AbortSignal) => Promise<void>,
): () => Promise<void> {
  const mutex = new Mutex();
  const controller = new AbortController();
  let isRunQueued = false;

  async function runTask(): Promise<void> {
    isRunQueued = false;
    if (!controller.signal.aborted) await task(context, controller.signal);
  }

  function queueRun(): void {
    if (isRunQueued) return;
    isRunQueued = true;
    mutex.runExclusive(runTask).catch(context.services.reportError);
  }

  const unsubscribe = subscribeToEvents(context.events, eventNames, queueRun);
  queueRun();

  return () => {
    unsubscribe();
    controller.abort();
    return mutex.waitForUnlock();
  };
}
