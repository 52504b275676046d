import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FishingType } from '../../domain/records';
import type { SetupSuggestion } from '../../domain/setup/setupSuggestion';
import type { SpotSummary } from '../../domain/spots/spotSummary';
import { saveSessionDraft, type SetupSources } from '../../lib/setup/sessionDrafts';
import { createSessionTitleSchema } from '../../lib/setup/setupSchemas';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useLogMutation } from '../log/useLogMutation';
import { useRodDefaults } from './useRodDefaults';

type NewSessionParams = { spotId?: string; sector?: string; setup?: 'default' };

export interface SessionFields {
  fishingType: FishingType;
  title: string;
  overnight: boolean;
}

interface NewSessionForm {
  /** Undefined only while the log has no spot. */
  spot: SpotSummary | undefined;
  sector: string | null;
  fields: SessionFields;
  titleError: string | undefined;
  selectLocation: (spotId: string, sector: string | null) => void;
  changeFields: (changes: Partial<SessionFields>) => void;
  /** Stores the draft, with `suggestion` applied if given, and opens Rod Setup. */
  submitForm: (suggestion?: SetupSuggestion) => void;
}

/**
 * The spot and sector live in the route's parameters, where the spot screens return their result.
 * A field that the angler has not changed follows the stored draft.
 */
export function useNewSessionForm(
  spots: readonly SpotSummary[],
  sources: SetupSources | undefined,
): NewSessionForm {
  const { t } = useTranslation();
  const params = useLocalSearchParams<NewSessionParams>();
  const [shouldUseDefaultSetup, setShouldUseDefaultSetup] = useState(params.setup === 'default');
  const [changedFields, setChangedFields] = useState<Partial<SessionFields>>({});

  const location = params.spotId ? params : sources?.draft;
  const spot = spots.find(({ id }) => id === location?.spotId) ?? spots[0];
  const sector = spot?.sectors.find((name) => name === location?.sector) ?? null;
  const fields = { ...getInitialFields(sources), ...changedFields };
  const titleResult = createSessionTitleSchema(t).safeParse(fields.title);

  const rodDefaults = useRodDefaults(fields.fishingType);
  const saveMutation = useLogMutation(saveSessionDraft);
  const disableDiscardGuard = useDiscardGuard(Boolean(changedFields.title));

  function openRodSetup(): void {
    // A later submit must keep the edits made in Rod Setup.
    setShouldUseDefaultSetup(false);
    disableDiscardGuard();
    router.navigate('/session/setup');
  }

  function submitForm(suggestion?: SetupSuggestion): void {
    if (spot === undefined || !titleResult.success) return;
    const details = { ...fields, spotId: spot.id, sector, title: titleResult.data };
    saveMutation.mutate(
      { details, rodDefaults, shouldUseDefaultSetup, suggestion },
      { onSuccess: openRodSetup },
    );
  }

  return {
    spot,
    sector,
    fields,
    titleError: titleResult.error?.issues[0]?.message,
    selectLocation: (spotId, sectorName) => router.setParams({ spotId, sector: sectorName ?? '' }),
    changeFields: (changes) => setChangedFields((previous) => ({ ...previous, ...changes })),
    submitForm,
  };
}

function getInitialFields(sources: SetupSources | undefined): SessionFields {
  const draft = sources?.draft;
  return {
    fishingType: draft?.fishingType ?? sources?.lastSession?.fishingType ?? 'carp',
    title: draft?.title ?? '',
    overnight: draft?.overnight ?? false,
  };
}
