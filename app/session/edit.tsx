import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordQueryView } from '../../src/components/common/RecordQueryView';
import { SessionEditForm } from '../../src/components/sessionDetail/SessionEditForm';
import { useSessionDetail } from '../../src/hooks/session/useSessionDetail';

export default function EditSessionScreen(): ReactElement {
  const { t } = useTranslation();
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const detailQuery = useSessionDetail(sessionId);

  return (
    <RecordQueryView query={detailQuery} missingTitle={t('sessionDetail.missingTitle')}>
      {(detail) => <SessionEditForm detail={detail} />}
    </RecordQueryView>
  );
}
