import { useTranslation } from 'react-i18next';
import type { FishingType } from '../../domain/records';
import type { RodDefaults } from '../../domain/setup/rodDefaults';
import { useFormatter } from '../common/useFormatter';

/** Returns the defaults of a new rod, in the angler's language and unit. */
export function useRodDefaults(fishingType: FishingType): RodDefaults {
  const { t } = useTranslation();
  const { unitDistance } = useFormatter();
  return {
    fishingType,
    distanceUnit: unitDistance,
    formatRodName: (rodNumber) => t('setup.rods.defaultName', { rodNumber }),
  };
}
