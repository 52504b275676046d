import { deleteCatchDraft, listCatchDrafts } from '../../db/catches/catchDrafts';
import { findRecord } from '../../db/records';
import type { CatchDraft } from '../../domain/catches/catchForm';
import type { AccountContext } from '../account/accountContext';
import { startEventTask, type StopTask } from '../account/startEventTask';
import { deleteUnsavedPhotoFiles } from './catchPhotos';

/** Deletes the files first, so that an interruption leaves none that no draft refers to. */
export async function discardCatchDraft(context: AccountContext, draft: CatchDraft): Promise<void> {
  await deleteUnsavedPhotoFiles(context, draft.values.photoIds);
  await deleteCatchDraft(context.database, draft.target.id);
  context.events.emit('deviceStateChanged');
}

/** Discards each draft whose rod, session, bite or catch has been deleted. */
async function discardOrphanedCatchDrafts(context: AccountContext): Promise<void> {
  for (const draft of await listCatchDrafts(context.database)) {
    const target = await findRecord(context.database, draft.target.type, draft.target.id);
    if (target === null) await discardCatchDraft(context, draft);
  }
}

export function startCatchDraftCleanup(context: AccountContext): StopTask {
  return startEventTask(context, ['recordsWritten', 'recordsPulled'], discardOrphanedCatchDrafts);
}
