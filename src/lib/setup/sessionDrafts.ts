import type { SqlExecutor } from '../../db/database';
import { findRecord, getRecord } from '../../db/records';
import { readSessionDraft, writeSessionDraft } from '../../db/setup/sessionDraft';
import { listSessionRods } from '../../db/tables/rods';
import { findLastEndedSession, listRunningSessions } from '../../db/tables/sessions';
import { RuleError } from '../../domain/errors';
import type { Session } from '../../domain/records';
import { applySuggestion } from '../../domain/setup/draftChanges';
import { createRodPlan, normalizeRodPlans, type RodDefaults } from '../../domain/setup/rodDefaults';
import { pickRodPlan } from '../../domain/setup/rodSetup';
import type { SessionDraft } from '../../domain/setup/sessionDraft';
import type { SetupSuggestion } from '../../domain/setup/setupSuggestion';
import type { AccountContext } from '../account/accountContext';
import { assertFullAccess } from '../log/accessChecks';
import { findDefaultSetup } from './defaultSetup';
import { listMarkerPlans } from './spotHistory';

/** What a new session can start from. */
export interface SetupSources {
  draft: SessionDraft | null;
  draftSpotName: string | null;
  isDraftSpotDeleted: boolean;
  lastSession: Session | null;
  hasDefaultSetup: boolean;
  hasRunningSession: boolean;
}

export interface DraftRequest {
  details: Pick<Session, 'spotId' | 'sector' | 'fishingType' | 'title' | 'overnight'>;
  rodDefaults: RodDefaults;
  shouldUseDefaultSetup?: boolean;
  suggestion?: SetupSuggestion;
}

export async function loadSetupSources({ database }: AccountContext): Promise<SetupSources> {
  const draft = await readSessionDraft(database);
  const draftSpot = draft && (await findRecord(database, 'spot', draft.spotId));
  return {
    draft,
    draftSpotName: draftSpot?.name ?? null,
    isDraftSpotDeleted: draftSpot?.deleted ?? false,
    lastSession: await findLastEndedSession(database),
    hasDefaultSetup: (await findDefaultSetup(database)) !== null,
    hasRunningSession: (await listRunningSessions(database)).length > 0,
  };
}

/** Stores `details`. The rods come from the default setup, the stored draft, or are one new rod. */
export function saveSessionDraft(
  context: AccountContext,
  { details, rodDefaults, shouldUseDefaultSetup, suggestion }: DraftRequest,
): Promise<SessionDraft> {
  return storeDraft(context, async (transaction) => {
    const template = shouldUseDefaultSetup ? await findDefaultSetup(transaction) : null;
    const storedDraft = template ? null : await readSessionDraft(transaction);
    const source = template ?? storedDraft;
    const draft: SessionDraft = {
      ...details,
      clonedFromId: storedDraft?.clonedFromId ?? null,
      rods: source?.rods ?? [createRodPlan([], rodDefaults)],
      markers: source?.markers ?? [],
    };
    return suggestion ? applySuggestion(draft, suggestion, rodDefaults) : draft;
  });
}

export async function getSessionDraft(executor: SqlExecutor): Promise<SessionDraft> {
  const draft = await readSessionDraft(executor);
  if (draft === null) throw new RuleError('recordNotFound', 'No session draft is stored');
  return draft;
}

export function changeSessionDraft(
  context: AccountContext,
  applyChange: (draft: SessionDraft) => SessionDraft,
): Promise<SessionDraft> {
  return storeDraft(context, async (transaction) =>
    applyChange(await getSessionDraft(transaction)),
  );
}

/** Replaces the draft with a copy of a session, apart from its title. */
export async function cloneSession(
  context: AccountContext,
  sessionId: string,
): Promise<{ isSpotAvailable: boolean }> {
  const draft = await storeDraft(context, async (transaction) => {
    const { spotId, sector, fishingType, overnight } = await getRecord(
      transaction,
      'session',
      sessionId,
    );
    const rods = await listSessionRods(transaction, sessionId);
    return {
      spotId,
      sector,
      fishingType,
      overnight,
      title: null,
      clonedFromId: sessionId,
      rods: normalizeRodPlans(rods.map(pickRodPlan)),
      markers: await listMarkerPlans(transaction, sessionId),
    };
  });
  const spot = await findRecord(context.database, 'spot', draft.spotId);
  return { isSpotAvailable: spot !== null && !spot.deleted };
}

function storeDraft(
  { database }: AccountContext,
  buildDraft: (transaction: SqlExecutor) => Promise<SessionDraft>,
): Promise<SessionDraft> {
  return database.runTransaction(async (transaction) => {
    await assertFullAccess(transaction);
    const draft = await buildDraft(transaction);
    await writeSessionDraft(transaction, draft);
    return draft;
  });
}
