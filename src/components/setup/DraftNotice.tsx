import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccessGate } from '../../hooks/billing/useEntitlement';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useSetupSources } from '../../hooks/setup/useSetupQueries';
import { joinParts } from '../../i18n/formats/joinParts';
import { Notice } from '../common/Notice';

/** Links to the stored draft of a session that has not been started. */
export function DraftNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { formatSpotLabel } = useFormatter();
  const runWithAccess = useAccessGate();
  const { data: sources } = useSetupSources();
  if (!sources?.draft) return null;

  const { sector, rods } = sources.draft;
  return (
    <Notice
      tone="accent"
      title={t('setup.draft.title')}
      message={joinParts(
        formatSpotLabel({ spotName: sources.draftSpotName, sector }),
        t('setup.draft.rodCount', { count: rods.length }),
      )}
      action={{
        label: t('setup.draft.resume'),
        onPress: () => runWithAccess(() => router.navigate('/session/setup')),
      }}
    />
  );
}
