import { listRecentSpecies } from '../../db/catches/recentSpecies';
import type { RodSnapshot } from '../../domain/widgets/rodSnapshot';
import { buildWidgetTimeline } from '../../domain/widgets/widgetTimeline';
import type { AccountContext } from '../account/accountContext';
import { startEventTask, type StopTask } from '../account/startEventTask';
import { listLiveSessions } from '../session/liveSessions';
import { loadFormatter } from '../settings/loadFormatter';
import { applyWatchCommands } from '../watch/applyWatchCommands';
import { buildIdleSnapshot, buildRodSnapshot } from './buildRodSnapshot';

/** The watch receives only the latest context, so each one repeats the recent acknowledgements. */
const MAX_ACKNOWLEDGED_COMMAND_COUNT = 100;

/** Applies the watch's commands, and keeps the widgets and the watch equal to the live session. */
export function startSnapshotPublishing(context: AccountContext): StopTask {
  let acknowledgedCommandIds: string[] = [];

  // Commands come first, so a snapshot includes the effect of every command that it acknowledges.
  async function applyCommandsAndPublish(): Promise<void> {
    const commandIds = [...acknowledgedCommandIds, ...(await applyWatchCommands(context))];
    acknowledgedCommandIds = commandIds.slice(-MAX_ACKNOWLEDGED_COMMAND_COUNT);
    await publishSnapshot(context, await loadRodSnapshot(context), acknowledgedCommandIds);
  }

  const unsubscribe = context.services.watchConnection.subscribeToCommands(() => {
    context.events.emit('watchCommandStored');
  });
  const stopTask = startEventTask(
    context,
    ['recordsWritten', 'recordsPulled', 'foregrounded', 'permissionChanged', 'watchCommandStored'],
    applyCommandsAndPublish,
  );

  return () => {
    unsubscribe();
    return stopTask();
  };
}

/** Removes the account's rods from the widgets and the watch. */
export async function clearRodSnapshot(context: AccountContext): Promise<void> {
  await publishSnapshot(context, buildIdleSnapshot(await loadFormatter(context)), []);
}

async function loadRodSnapshot(context: AccountContext): Promise<RodSnapshot> {
  const formatter = await loadFormatter(context);
  const [liveSession] = await listLiveSessions(context);
  if (liveSession === undefined) return buildIdleSnapshot(formatter);

  const recentSpecies = await listRecentSpecies(context.database);
  return buildRodSnapshot({ ...liveSession, recentSpecies }, formatter);
}

async function publishSnapshot(
  { services }: AccountContext,
  snapshot: RodSnapshot,
  acknowledgedCommandIds: string[],
): Promise<void> {
  const { rodWidgets, watchConnection, getCurrentTime, reportError } = services;
  await Promise.all([
    rodWidgets.publishTimeline(buildWidgetTimeline(snapshot, getCurrentTime())).catch(reportError),
    watchConnection.publishContext({ snapshot, acknowledgedCommandIds }).catch(reportError),
  ]);
}
