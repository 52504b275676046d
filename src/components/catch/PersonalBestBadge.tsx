import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseWeightInput, type WeightInput } from '../../domain/catches/weightInput';
import { useBestOtherWeight } from '../../hooks/catches/useCatchQueries';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { CatchFormSource } from '../../lib/catches/catchFormSource';
import { Badge } from '../common/Badge';

interface PersonalBestBadgeProps {
  source: CatchFormSource;
  species: string;
  weight: WeightInput;
}

/** Appears while the typed weight exceeds that of every other catch of the species. */
export function PersonalBestBadge({
  source,
  species,
  weight,
}: PersonalBestBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatWeight } = useFormatter();
  const { data: bestWeightKg } = useBestOtherWeight(source.catchId, species);
  const result = parseWeightInput(weight);
  if (result.status !== 'valid' || bestWeightKg === undefined) return null;
  if (bestWeightKg === null) {
    return <Badge tone="accent" icon="trophy" label={t('catches.firstOfSpecies')} />;
  }

  // 20 lb 0 oz is 2 g more than 9.07 kg, but the angler reads both as the same weight.
  const bestWeight = formatWeight(bestWeightKg);
  if (result.weightKg < bestWeightKg || formatWeight(result.weightKg) === bestWeight) return null;

  const label = source.catchRecord
    ? t('catches.personalBest')
    : t('catches.newPersonalBest', { weight: bestWeight });
  return <Badge tone="accent" icon="trophy" label={label} />;
}
