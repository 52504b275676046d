import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUploadBacklog } from '../../hooks/sync/useSync';
import { QueryView } from '../common/QueryView';
import { SectionHeader } from '../common/SectionHeader';
import { RejectedItems } from './RejectedItems';
import { SyncStatusCard } from './SyncStatusCard';

const PLACEHOLDER_HEIGHTS = [248];

export function SyncSection(): ReactElement {
  const { t } = useTranslation();
  const backlogQuery = useUploadBacklog();
  return (
    <>
      <SectionHeader label={t('sync.title')} />
      <QueryView query={backlogQuery} placeholderHeights={PLACEHOLDER_HEIGHTS}>
        {(backlog) => (
          <>
            <SyncStatusCard backlog={backlog} />
            <RejectedItems backlog={backlog} />
          </>
        )}
      </QueryView>
    </>
  );
}
