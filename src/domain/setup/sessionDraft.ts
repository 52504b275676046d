import type { RodPlan, Session, SetupPlan } from '../records';

/**
 * A session before Start. It is never synced: a draft discarded on one device would otherwise
 * delete the session that another device had started from it.
 */
export type SessionDraft = SetupPlan &
  Pick<Session, 'spotId' | 'sector' | 'fishingType' | 'title' | 'overnight' | 'clonedFromId'> & {
    /** Present while an applied suggestion can be undone. */
    rodsBeforeSuggestion?: RodPlan[];
  };
