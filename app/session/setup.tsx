import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../src/components/common/EmptyState';
import { Notice } from '../../src/components/common/Notice';
import { QueryView } from '../../src/components/common/QueryView';
import { ScreenContainer } from '../../src/components/common/ScreenContainer';
import { ScreenHeader } from '../../src/components/common/ScreenHeader';
import { TextButton } from '../../src/components/common/TextButton';
import { DiscardDraftButton } from '../../src/components/setup/DiscardDraftButton';
import { DraftEditor } from '../../src/components/setup/DraftEditor';
import { RodSetupFooter } from '../../src/components/setup/RodSetupFooter';
import { RodSetupNotices } from '../../src/components/setup/RodSetupNotices';
import { useFormatter } from '../../src/hooks/common/useFormatter';
import { useSetupSources } from '../../src/hooks/setup/useSetupQueries';

function openNewSession(): void {
  router.dismissTo('/session/new');
}

export default function RodSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatSpotLabel } = useFormatter();
  const sourcesQuery = useSetupSources();

  if (!sourcesQuery.data?.draft) {
    return (
      <ScreenContainer header={<ScreenHeader title={t('setup.rods.title')} />}>
        <QueryView query={sourcesQuery}>
          {() =>
            !sourcesQuery.isFetching && (
              <EmptyState
                title={t('setup.draft.missingTitle')}
                message={t('setup.draft.missingMessage')}
                action={{ label: t('setup.actions.newSession'), onPress: openNewSession }}
              />
            )
          }
        </QueryView>
      </ScreenContainer>
    );
  }

  const { draft, draftSpotName, isDraftSpotDeleted, hasDefaultSetup, hasRunningSession } =
    sourcesQuery.data;
  return (
    <ScreenContainer
      header={
        <ScreenHeader
          title={t('setup.rods.title')}
          subtitle={formatSpotLabel({ spotName: draftSpotName, sector: draft.sector })}
          actions={
            <TextButton
              label={t('common.edit')}
              aria-label={t('setup.rods.editDetails')}
              onPress={openNewSession}
            />
          }
        />
      }
      footer={
        <RodSetupFooter
          hasDefaultSetup={hasDefaultSetup}
          canStart={!hasRunningSession && !isDraftSpotDeleted}
        />
      }
    >
      {isDraftSpotDeleted && (
        <Notice
          icon="location-outline"
          message={t('setup.draft.spotDeleted')}
          action={{ label: t('setup.draft.pickSpot'), onPress: openNewSession }}
        />
      )}
      <RodSetupNotices draft={draft} hasRunningSession={hasRunningSession} />
      <DraftEditor draft={draft} />
      <DiscardDraftButton />
    </ScreenContainer>
  );
}
