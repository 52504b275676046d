import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useRejectedRecords } from '../../hooks/sync/useSync';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { QueryView } from '../common/QueryView';

interface RejectedItemsSheetProps {
  photoCount: number;
  onClose: () => void;
}

export function RejectedItemsSheet({ photoCount, onClose }: RejectedItemsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const recordsQuery = useRejectedRecords();

  return (
    <BottomSheet title={t('sync.rejected.title')} onClose={onClose}>
      <AppText variant="caption">{t('sync.rejected.message')}</AppText>
      <QueryView query={recordsQuery}>
        {(records) => (
          <ListCard>
            {records.map(({ type, id, updatedAt, reason }) => (
              <ListRow
                key={id}
                title={t(`sync.recordTypes.${type}`)}
                subtitle={t('sync.rejected.changed', {
                  date: formatDate(updatedAt, 'day'),
                  time: formatTime(updatedAt),
                })}
                footnote={reason}
              />
            ))}
            {photoCount > 0 && (
              <ListRow
                title={t('sync.rejected.photos', { count: photoCount })}
                subtitle={t('sync.rejected.photoReason')}
              />
            )}
          </ListCard>
        )}
      </QueryView>
    </BottomSheet>
  );
}
