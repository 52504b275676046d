import type { ReactElement } from 'react';
import { useRatingHistory, useSectorRanking } from '../../hooks/spots/useSpotStatistics';
import { QueryView } from '../common/QueryView';
import { RatingHistoryCard } from './RatingHistoryCard';
import { SectorsCard } from './SectorsCard';

const PLACEHOLDER_HEIGHTS = [180];

export function SpotStatistics({ spotId }: { spotId: string }): ReactElement {
  const historyQuery = useRatingHistory(spotId);
  const sectorsQuery = useSectorRanking(spotId);
  return (
    <>
      <QueryView query={sectorsQuery} placeholderHeights={PLACEHOLDER_HEIGHTS}>
        {(sectors) => sectors.length > 0 && <SectorsCard sectors={sectors} />}
      </QueryView>
      <QueryView query={historyQuery} placeholderHeights={PLACEHOLDER_HEIGHTS}>
        {(history) => history && <RatingHistoryCard history={history} />}
      </QueryView>
    </>
  );
}
