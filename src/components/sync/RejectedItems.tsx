import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { UploadBacklog } from '../../lib/sync/syncStatus';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { RejectedItemsSheet } from './RejectedItemsSheet';

export function RejectedItems({ backlog }: { backlog: UploadBacklog }): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rejectedCount = backlog.rejectedRecordCount + backlog.rejectedPhotoCount;
  if (rejectedCount === 0) return null;

  return (
    <>
      <ListCard>
        <ListRow
          icon="alert-circle-outline"
          title={t('sync.rejected.title')}
          value={formatNumber(rejectedCount)}
          hasChevron
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && (
        <RejectedItemsSheet
          photoCount={backlog.rejectedPhotoCount}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
