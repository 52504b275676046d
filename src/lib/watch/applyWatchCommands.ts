import { RuleError } from '../../domain/errors';
import type { StoredWatchCommand } from '../../services/watchConnection';
import type { AccountContext } from '../account/accountContext';
import { applyRodCommand } from '../session/applyRodCommand';
import { parseWatchCommand, type WatchCommand } from './watchCommand';

/**
 * Applies the stored commands in tap order, removes them, and returns their ids. An invalid or
 * refused command is removed too. One that fails for another reason stays for the next call.
 */
export async function applyWatchCommands(context: AccountContext): Promise<string[]> {
  const { watchConnection, reportError } = context.services;
  const storedCommands = await watchConnection.listCommands();
  const finishedCommandIds = new Set(storedCommands.map(({ commandId }) => commandId));
  const commands = parseValidCommands(storedCommands, reportError);
  commands.sort((first, second) => first.sentAt - second.sentAt);

  for (const { commandId, sentAt, ...command } of commands) {
    try {
      await applyRodCommand(context, { ...command, delivery: { commandId, sentAt } });
    } catch (error) {
      reportError(error);
      if (!(error instanceof RuleError)) finishedCommandIds.delete(commandId);
    }
  }

  for (const commandId of finishedCommandIds) await watchConnection.removeCommand(commandId);
  return [...finishedCommandIds];
}

function parseValidCommands(
  storedCommands: StoredWatchCommand[],
  reportError: (error: unknown) => void,
): WatchCommand[] {
  return storedCommands.flatMap(({ json }) => {
    try {
      return parseWatchCommand(json);
    } catch (error) {
      reportError(error);
      return [];
    }
  });
}
