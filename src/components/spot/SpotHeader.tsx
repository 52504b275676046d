import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/theme';
import { formatCoordinates } from '../../domain/spots/coordinates';
import type { SpotSummary } from '../../domain/spots/spotSummary';
import { useAccessGate } from '../../hooks/billing/useEntitlement';
import { useConfirmedDeletion } from '../../hooks/common/useConfirmedDeletion';
import { useGoBack } from '../../hooks/common/useGoBack';
import { deleteSpot } from '../../lib/spots/spotChanges';
import { IconButton } from '../common/IconButton';
import { HeroHeader } from '../photo/HeroHeader';

export function SpotHeader({
  spot,
  isCollapsed,
}: {
  spot: SpotSummary;
  isCollapsed: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const runWithAccess = useAccessGate();
  const goBack = useGoBack();
  const confirmDeletion = useConfirmedDeletion(deleteSpot, {
    title: t('spots.detail.deleteTitle', { name: spot.name }),
    message:
      spot.sessionCount > 0
        ? t('spots.detail.deleteFishedMessage', { count: spot.sessionCount })
        : t('spots.detail.deleteMessage'),
    onDeleted: goBack,
  });

  function openEditor(): void {
    router.navigate({ pathname: '/spot/edit', params: { spotId: spot.id } });
  }

  const actions = (
    <>
      <IconButton
        icon="create-outline"
        label={t('spots.detail.edit')}
        color={colors.accent}
        onPress={() => runWithAccess(openEditor)}
      />
      <IconButton
        icon="trash-outline"
        label={t('spots.detail.delete')}
        color={colors.accent}
        onPress={() => runWithAccess(() => confirmDeletion(spot.id))}
      />
    </>
  );
  return (
    <HeroHeader
      title={spot.name}
      subtitle={formatCoordinates(spot)}
      isCollapsed={isCollapsed}
      actions={actions}
    />
  );
}
