import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CatchEntry } from '../../src/components/catch/CatchEntry';
import type { CatchFormTarget } from '../../src/domain/catches/catchForm';

/** Exactly one is expected. With `sessionId`, the angler chooses the rod. */
type NewCatchParams = { rodId?: string; biteId?: string; sessionId?: string };

export default function NewCatchScreen(): ReactElement {
  const params = useLocalSearchParams<NewCatchParams>();
  return <CatchEntry target={getTarget(params)} />;
}

function getTarget({ rodId, biteId, sessionId = '' }: NewCatchParams): CatchFormTarget {
  if (rodId) return { type: 'rod', id: rodId };
  if (biteId) return { type: 'bite', id: biteId };
  return { type: 'session', id: sessionId };
}
