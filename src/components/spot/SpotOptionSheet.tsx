import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SpotSummary } from '../../domain/spots/spotSummary';
import { BottomSheet } from '../common/BottomSheet';
import { SpotRow } from './SpotRow';

interface SpotOptionSheetProps {
  title: string;
  spots: readonly SpotSummary[];
  selectedSpotId: string | undefined;
  onSelect: (spotId: string) => void;
  onClose: () => void;
}

export function SpotOptionSheet({
  title,
  spots,
  selectedSpotId,
  onSelect,
  onClose,
}: SpotOptionSheetProps): ReactElement {
  function selectSpot(spotId: string): void {
    onClose();
    onSelect(spotId);
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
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
