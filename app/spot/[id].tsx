import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordQueryView } from '../../src/components/common/RecordQueryView';
import { SpotDetail } from '../../src/components/spot/SpotDetail';
import { useSpotSummary } from '../../src/hooks/spots/useSpotSummaries';

export default function SpotDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const spotQuery = useSpotSummary(id);
  return (
    <RecordQueryView query={spotQuery} missingTitle={t('spots.missingTitle')}>
      {(spot) => <SpotDetail spot={spot} />}
    </RecordQueryView>
  );
}
