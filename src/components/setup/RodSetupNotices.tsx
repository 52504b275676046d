import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  appendMissingMarkers,
  applySuggestion,
  listMissingMarkers,
  undoSuggestion,
} from '../../domain/setup/draftChanges';
import type { SessionDraft } from '../../domain/setup/sessionDraft';
import { useChangeDraft } from '../../hooks/setup/useDraftMutations';
import { useRodDefaults } from '../../hooks/setup/useRodDefaults';
import { useLastMarkers } from '../../hooks/setup/useSetupQueries';
import { joinParts } from '../../i18n/formats/joinParts';
import { Notice } from '../common/Notice';
import { SuggestionBanner } from './SuggestionBanner';

interface RodSetupNoticesProps {
  draft: SessionDraft;
  hasRunningSession: boolean;
}

export function RodSetupNotices({ draft, hasRunningSession }: RodSetupNoticesProps): ReactElement {
  const { t } = useTranslation();
  const rodDefaults = useRodDefaults(draft.fishingType);
  const { mutate: changeDraft } = useChangeDraft();
  const { data: lastMarkers = [] } = useLastMarkers(draft.spotId, draft.sector);
  const missingMarkers = listMissingMarkers(draft, lastMarkers);

  return (
    <>
      {hasRunningSession && (
        <Notice
          icon="timer-outline"
          message={t('errors.sessionAlreadyRunning')}
          action={{
            label: t('setup.rods.openRunningSession'),
            onPress: () => router.navigate('/session/live'),
          }}
        />
      )}
      <SuggestionBanner
        spotId={draft.spotId}
        onApply={(suggestion) =>
          changeDraft((stored) => applySuggestion(stored, suggestion, rodDefaults))
        }
        onUndo={draft.rodsBeforeSuggestion && (() => changeDraft(undoSuggestion))}
      />
      {missingMarkers.length > 0 && (
        <Notice
          title={t('setup.markers.lastTitle')}
          message={joinParts(...missingMarkers.map((marker) => marker.label))}
          action={{
            label: t('setup.markers.useLast'),
            'aria-label': t('setup.markers.useLastLabel'),
            onPress: () => changeDraft((stored) => appendMissingMarkers(stored, lastMarkers)),
          }}
        />
      )}
    </>
  );
}
