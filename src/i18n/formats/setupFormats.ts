import type { MarkerPlan, RodSetup } from '../../domain/records';
import { isSmallSample } from '../../domain/setup/setupRanking';
import type { SlotSuggestion } from '../../domain/setup/setupSuggestion';
import type { Formatter } from '../formatter';
import { joinParts } from './joinParts';

/** "Solid bag · Wafter · Micro pellet", or '' if none of them was noted. */
export function formatTackle({
  rig,
  hookBait,
  stickMix,
}: Pick<RodSetup, 'rig' | 'hookBait' | 'stickMix'>): string {
  return joinParts(rig, hookBait, stickMix);
}

/** "2.4 m deep · In line with the oak" */
export function formatMarkerDetails(
  { depthM, feature }: MarkerPlan,
  { t, formatDepth }: Formatter,
): string {
  return joinParts(
    depthM !== null && t('setup.markers.depthSummary', { depth: formatDepth(depthM) }),
    feature,
  );
}

/** "21 fish in 140 rod-hours", where `countText` is "21 fish". */
export function formatSample(
  countText: string,
  rodHours: number,
  { t, formatNumber }: Formatter,
): string {
  const roundedRodHours = roundRodHours(rodHours);
  const evidence = t('analytics.sample', {
    tally: countText,
    count: roundedRodHours,
    rodHours: formatNumber(roundedRodHours, 1),
  });
  return isSmallSample(rodHours) ? t('setup.suggestion.smallSample', { evidence }) : evidence;
}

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

/** Keeps one decimal below 10. */
function roundRodHours(rodHours: number): number {
  return rodHours < 10 ? Math.round(rodHours * 10) / 10 : Math.round(rodHours);
}
