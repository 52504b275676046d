import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SpotSummary } from '../../domain/spotSummary';
import { BottomSheet } from '../common/BottomSheet';
import { SpotRow } from '../spot/SpotRow';

interface ForecastSpotSheetProps {
  spots: readonly SpotSummary[];
  selectedSpotId: string;
  onSelect: (spotId: string) => void;
  onClose: () => void;
}

export function ForecastSpotSheet({
  spots,
  selectedSpotId,
  onSelect,
  onClose,
}: ForecastSpotSheetProps): ReactElement {
  const { t } = useTranslation();

  function selectSpot(spotId: string): void {
    onClose();
    onSelect(spotId);
  }

  return (
    <BottomSheet title={t('forecast.chooseSpot')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('forecast.chooseSpot')}>
        {spots.map((spot) => (
          <SpotRow
            key={spot.id}
            spot={spot}
            isSelected={spot.id === selectedSpotId}
            onPress={() => selectSpot(spot.id)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
