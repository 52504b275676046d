import type { WatchCommand } from '../../src/lib/watch/watchCommand';
import type { WatchConnection, WatchContext } from '../../src/services/watchConnection';
import { createListeners } from './createListeners';

export interface FakeWatchConnection extends WatchConnection {
  publishedContexts: WatchContext[];
  /** Stores a message from the watch and notifies the subscribers, as the native module does. */
  receiveMessage: (commandId: string, json: string) => void;
  receiveCommand: (command: WatchCommand) => void;
}

export function createFakeWatchConnection(): FakeWatchConnection {
  const publishedContexts: WatchContext[] = [];
  const jsonByCommandId = new Map<string, string>();
  const { addListener, notifyListeners } = createListeners();

  function receiveMessage(commandId: string, json: string): void {
    jsonByCommandId.set(commandId, json);
    notifyListeners();
  }

  return {
    publishedContexts,
    receiveMessage,
    receiveCommand: (command) => receiveMessage(command.commandId, JSON.stringify(command)),
    async publishContext(context) {
      publishedContexts.push(context);
    },
    async listCommands() {
      return Array.from(jsonByCommandId, ([commandId, json]) => ({ commandId, json }));
    },
    async removeCommand(commandId) {
      jsonByCommandId.delete(commandId);
    },
    subscribeToCommands: addListener,
  };
}
