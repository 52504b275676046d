import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SetupSuggestion } from '../../domain/setup/setupSuggestion';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useSetupSuggestion } from '../../hooks/setup/useSetupQueries';
import { formatEvidence } from '../../i18n/formats/setupFormats';
import { Notice } from '../common/Notice';

interface SuggestionBannerProps {
  spotId: string;
  onApply: (suggestion: SetupSuggestion) => void;
  /** Given while the suggestion is applied. */
  onUndo?: () => void;
}

/** Renders nothing for a spot with too few sessions nearby. */
export function SuggestionBanner({
  spotId,
  onApply,
  onUndo,
}: SuggestionBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { data: suggestion } = useSetupSuggestion(spotId);
  if (!suggestion) return null;

  const { setup, catchCount } = suggestion.bestSlot;
  const message = t('setup.suggestion.summary', {
    tackle:
      [setup.rig, setup.hookBait].filter(Boolean).join(' + ') || t('setup.suggestion.noTackle'),
    evidence: formatEvidence(suggestion.bestSlot, formatter),
  });

  return onUndo ? (
    <Notice
      tone="accent"
      title={t('setup.suggestion.appliedTitle')}
      message={message}
      action={{ label: t('common.undo'), onPress: onUndo }}
    />
  ) : (
    <Notice
      tone="accent"
      title={catchCount > 0 ? t('setup.suggestion.title') : t('setup.suggestion.mostUsedTitle')}
      message={message}
      action={{ label: t('setup.suggestion.apply'), onPress: () => onApply(suggestion) }}
    />
  );
}
