import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CatchDetailView } from '../../src/components/catch/CatchDetailView';
import { RecordQueryView } from '../../src/components/common/RecordQueryView';
import { useCatchDetail } from '../../src/hooks/catches/useCatchQueries';

export default function CatchScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const detailQuery = useCatchDetail(id);

  return (
    <RecordQueryView query={detailQuery} missingTitle={t('catches.missingTitle')}>
      {(detail) => <CatchDetailView detail={detail} />}
    </RecordQueryView>
  );
}
