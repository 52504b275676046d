import type { WatchCommand } from '../../src/lib/watch/watchCommand';
import type { WatchContext } from '../../src/services/watchConnection';
import { createListeners } from './createListeners';

export function createFakeWatchConnection() {
  const publishedContexts: WatchContext[] = [];
  const jsonByCommandId = new Map<string, string>();
  const { addListener, notifyListeners } = createListeners();

  /** Stores a message from the watch and notifies the subscribers, as the native module does. */
  function receiveMessage(commandId: string, json: string) {
    jsonByCommandId.set(commandId, json);
    notifyListeners();
  }

  return {
    publishedContexts,
    receiveMessage,
    receiveCommand: (command: WatchCommand) =>
      receiveMessage(command.commandId, JSON.stringify(command)),
    publishContext: async (context: WatchContext) => void publishedContexts.push(context),
    listCommands: async () =>
      Array.from(jsonByCommandId, ([commandId, json]) => ({ commandId, json })),
    removeCommand: async (commandId: string) => void jsonByCommandId.delete(commandId),
    subscribeToCommands: addListener,
  };
}
