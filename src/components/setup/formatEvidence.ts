import { isSmallSample } from '../../domain/setupRanking';
import type { SlotSuggestion } from '../../domain/setupSuggestion';
import { roundRodHours } from '../../i18n/formats/analyticsFormats';
import type { Formatter } from '../../i18n/formatter';

/** "9 fish in 62 rod-hours, over 4 sessions" */
export function formatEvidence(
  { catchCount, rodHours, sessionCount }: SlotSuggestion,
  { t, formatNumber }: Formatter,
): string {
  const roundedRodHours = roundRodHours(rodHours);
  const evidence = t('setup.suggestion.evidence', {
    count: roundedRodHours,
    rodHours: formatNumber(roundedRodHours, 1),
    fish: t('common.fishCount', { count: catchCount }),
    sessions: t('common.sessionCount', { count: sessionCount }),
  });
  return isSmallSample(rodHours) ? t('setup.suggestion.smallSample', { evidence }) : evidence;
}
