import type { RodSnapshot } from '../domain/widgets/rodSnapshot';

export interface WatchContext {
  snapshot: RodSnapshot;
  /** The watch resends a command, and shows it as waiting, until its id appears here. */
  acknowledgedCommandIds: string[];
}

export interface StoredWatchCommand {
  commandId: string;
  /** The command as the watch sent it, not yet validated. */
  json: string;
}

/** The link to the watch. It stores commands on disk, because they can arrive with no JavaScript running. */
export interface WatchConnection {
  publishContext: (context: WatchContext) => Promise<void>;
  /** Returns the stored commands in no particular order. */
  listCommands: () => Promise<StoredWatchCommand[]>;
  removeCommand: (commandId: string) => Promise<void>;
  /** Calls `listener` after a command has been stored. Returns a function that unsubscribes. */
  subscribeToCommands: (listener: () => void) => () => void;
}

/** For a platform that has no watch app. */
export const NULL_WATCH_CONNECTION: WatchConnection = {
  publishContext: () => Promise.resolve(),
  listCommands: () => Promise.resolve([]),
  removeCommand: () => Promise.resolve(),
  subscribeToCommands: () => () => undefined,
};
