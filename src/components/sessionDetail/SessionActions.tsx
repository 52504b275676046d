import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionDetail } from '../../domain/session/sessionDetail';
import { useGoBack } from '../../hooks/common/useGoBack';
import { useDeleteSession } from '../../hooks/session/useDeleteSession';
import { useIsSessionEditable } from '../../hooks/session/useSessionDetail';
import { useCloneSession } from '../../hooks/setup/useCloneSession';
import { buildSessionCard } from '../../lib/sharing/buildSessionCard';
import { IconButton } from '../common/IconButton';
import { ShareButtons } from '../sharing/ShareButtons';

/** The buttons in Session Detail's header. */
export function SessionActions({ detail }: { detail: SessionDetail }): ReactElement {
  const { t } = useTranslation();
  const { session } = detail;
  const isEditable = useIsSessionEditable(session);
  const goBack = useGoBack();
  const cloneSession = useCloneSession();
  const deleteSession = useDeleteSession(goBack);

  return (
    <>
      <ShareButtons subject={detail} buildCard={buildSessionCard} />
      <IconButton
        icon="copy-outline"
        label={t('sessionDetail.clone')}
        onPress={() => cloneSession(session.id)}
      />
      {isEditable && session.state === 'ended' && (
        <IconButton
          icon="trash-outline"
          label={t('sessionDetail.delete')}
          onPress={() => deleteSession(session.id)}
        />
      )}
    </>
  );
}
