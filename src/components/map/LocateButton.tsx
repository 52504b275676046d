import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/theme';
import { getOverviewCamera } from '../../domain/map/overviewCamera';
import type { Coordinates } from '../../domain/records';
import { useConfirmation } from '../../hooks/common/useConfirmation';
import { useToast } from '../../hooks/common/useToast';
import { useMap } from '../../hooks/map/useMap';
import { usePositionRequest } from '../../hooks/spots/usePosition';
import { useServices } from '../../services/ServicesContext';
import { IconButton } from '../common/IconButton';

export function LocateButton(): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { viewport, moveCamera } = useMap();
  const positionRequest = usePositionRequest();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  function showPosition(position: Coordinates): void {
    const { zoom } = getOverviewCamera([position], viewport);
    moveCamera({ ...position, zoom: Math.max(zoom, viewport.zoom) });
  }

  function offerSettings(): void {
    requestConfirmation({
      title: t('spots.location.deniedTitle'),
      message: t('spots.location.deniedMessage'),
      confirmLabel: t('common.openSettings'),
      onConfirm: openSystemSettings,
    });
  }

  function locateDevice(): void {
    positionRequest.mutate(undefined, {
      onSuccess: (position) => (position ? showPosition(position) : offerSettings()),
      onError: () => showToast(t('spots.location.failed')),
    });
  }

  return (
    <IconButton
      variant="outline"
      icon="locate-outline"
      color={colors.accent}
      label={t('map.showPosition')}
      isDisabled={positionRequest.isPending}
      onPress={locateDevice}
    />
  );
}
