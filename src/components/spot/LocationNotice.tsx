import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PositionRequest } from '../../hooks/spots/usePosition';
import { useServices } from '../../services/ServicesContext';
import { Notice } from '../common/Notice';

/** Explains why `request` found no position. Renders nothing otherwise. */
export function LocationNotice({ request }: { request: PositionRequest }): ReactElement | null {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();

  if (request.isError) {
    return <Notice message={t('spots.location.failed')} />;
  }
  if (request.data === null) {
    return (
      <Notice
        title={t('spots.location.deniedTitle')}
        message={t('spots.location.deniedMessage')}
        action={{ label: t('common.openSettings'), onPress: openSystemSettings }}
      />
    );
  }
  return null;
}
