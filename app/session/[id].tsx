import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordQueryView } from '../../src/components/common/RecordQueryView';
import { SessionDetailView } from '../../src/components/sessionDetail/SessionDetailView';
import { useSessionDetail } from '../../src/hooks/session/useSessionDetail';

export default function SessionDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const detailQuery = useSessionDetail(id);

  return (
    <RecordQueryView query={detailQuery} missingTitle={t('sessionDetail.missingTitle')}>
      {(detail) => <SessionDetailView detail={detail} />}
    </RecordQueryView>
  );
}
