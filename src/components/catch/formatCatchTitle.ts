import type { Catch } from '../../domain/records';
import { joinParts } from '../../i18n/formats/joinParts';
import type { Formatter } from '../../i18n/formatter';

/** "Mirror carp · 14.1 kg" */
export function formatCatchTitle(
  { species, weightKg }: Catch,
  { formatSpecies, formatWeight }: Formatter,
): string {
  return joinParts(formatSpecies(species), formatWeight(weightKg));
}
