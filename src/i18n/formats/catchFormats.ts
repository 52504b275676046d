import type { Catch } from '../../domain/records';
import type { SessionSummary } from '../../domain/session/sessionSummary';
import type { Formatter } from '../formatter';
import { joinParts } from './joinParts';

/** "Mirror carp · 14.1 kg" */
export function formatCatchTitle(
  { species, weightKg }: Catch,
  { formatSpecies, formatWeight }: Formatter,
): string {
  return joinParts(formatSpecies(species), formatWeight(weightKg));
}

/** "2 fish · 21.3 kg", or null before the first catch. */
export function formatCatchTotals(
  { catchCount, totalWeightKg }: Pick<SessionSummary, 'catchCount' | 'totalWeightKg'>,
  { t, formatTotalWeight }: Formatter,
): string | null {
  if (catchCount === 0) return null;
  return joinParts(t('common.fishCount', { count: catchCount }), formatTotalWeight(totalWeightKg));
}
