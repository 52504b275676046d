import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenCatchForm } from '../../hooks/catches/useOpenCatchForm';
import { useConfirmedDeletion } from '../../hooks/common/useConfirmedDeletion';
import { useGoBack } from '../../hooks/common/useGoBack';
import { useIsSessionEditable } from '../../hooks/session/useSessionDetail';
import { deleteCatch } from '../../lib/catches/catchChanges';
import type { CatchDetail } from '../../lib/catches/findCatchDetail';
import { buildCatchCard } from '../../lib/sharing/buildCatchCard';
import { IconButton } from '../common/IconButton';
import { ShareButtons } from '../sharing/ShareButtons';

/** The buttons in the catch screen's header. */
export function CatchActions({ detail }: { detail: CatchDetail }): ReactElement {
  const { t } = useTranslation();
  const openCatchForm = useOpenCatchForm();
  const { id } = detail.catchRecord;
  const isEditable = useIsSessionEditable(detail.sessionSummary);
  const goBack = useGoBack();
  const confirmDeletion = useConfirmedDeletion(deleteCatch, {
    title: t('catches.deleteTitle'),
    message: t('catches.deleteMessage'),
    onDeleted: goBack,
  });

  return (
    <>
      <ShareButtons subject={detail} buildCard={buildCatchCard} />
      {isEditable && (
        <IconButton
          icon="create-outline"
          label={t('catches.editTitle')}
          onPress={() => openCatchForm({ type: 'catch', id })}
        />
      )}
      {isEditable && (
        <IconButton
          icon="trash-outline"
          label={t('catches.delete')}
          onPress={() => confirmDeletion(id)}
        />
      )}
    </>
  );
}
