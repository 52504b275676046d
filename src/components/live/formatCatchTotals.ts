import type { SessionSummary } from '../../domain/sessionSummary';
import { joinParts } from '../../i18n/formats/joinParts';
import type { Formatter } from '../../i18n/formatter';

/** Returns "2 fish · 21.3 kg", or null before the first catch. */
export function formatCatchTotals(
  { catchCount, totalWeightKg }: SessionSummary,
  { t, formatTotalWeight }: Formatter,
): string | null {
  if (catchCount === 0) return null;
  return joinParts(t('common.fishCount', { count: catchCount }), formatTotalWeight(totalWeightKg));
}
