import type { UseQueryResult } from '@tanstack/react-query';
import { listRecentTackle } from '../../db/setup/setupHistory';
import type { MarkerPlan } from '../../domain/records';
import type { SetupSuggestion } from '../../domain/setup/setupSuggestion';
import type { Tackle } from '../../domain/setup/tackleOptions';
import { loadSetupSources, type SetupSources } from '../../lib/setup/sessionDrafts';
import { listLastMarkers, loadSetupSuggestion } from '../../lib/setup/spotHistory';
import { useLogQuery } from '../log/useLogQuery';

export const SETUP_SOURCES_KEY = 'setupSources';

export function useSetupSources(): UseQueryResult<SetupSources> {
  return useLogQuery([SETUP_SOURCES_KEY], loadSetupSources);
}

export function useSetupSuggestion(spotId: string): UseQueryResult<SetupSuggestion | null> {
  return useLogQuery(['setupSuggestion', spotId], (context) =>
    loadSetupSuggestion(context, spotId),
  );
}

export function useLastMarkers(
  spotId: string,
  sector: string | null,
): UseQueryResult<MarkerPlan[]> {
  return useLogQuery(['lastMarkers', spotId, sector], (context) =>
    listLastMarkers(context, { spotId, sector }),
  );
}

export function useRecentTackle(): UseQueryResult<Tackle[]> {
  return useLogQuery(['recentTackle'], ({ database }) => listRecentTackle(database));
}
