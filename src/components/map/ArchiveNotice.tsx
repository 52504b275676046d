import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTileArchive } from '../../hooks/map/useTileArchive';
import { Notice } from '../common/Notice';

/** Explains a map without tiles. Its pins and grid work meanwhile. */
export function ArchiveNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { isSuccess, isFetching, refetch } = useTileArchive();

  if (isSuccess) return null;
  if (isFetching) return <Notice icon="map-outline" message={t('map.preparing')} />;
  return (
    <Notice
      tone="error"
      message={t('map.preparationFailed')}
      action={{ label: t('common.retry'), onPress: () => void refetch() }}
    />
  );
}
