import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Coordinates } from '../../domain/records';
import { usePosition } from '../../hooks/spots/usePosition';
import { useSpotSummaries } from '../../hooks/spots/useSpotSummaries';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScreenModal } from '../common/ScreenModal';
import { CrosshairMap } from '../map/CrosshairMap';
import { SpotPins } from '../map/SpotPins';

interface PositionPickerProps {
  initialCoordinates: Coordinates | null;
  onConfirm: (coordinatesText: string) => void;
  onClose: () => void;
}

/** Open for as long as it is mounted. The saved spots are shown for orientation. */
export function PositionPicker({
  initialCoordinates,
  onConfirm,
  onClose,
}: PositionPickerProps): ReactElement {
  const { t } = useTranslation();
  const { data: spots = [] } = useSpotSummaries();
  const position = usePosition();
  // A position fix that arrives later must not move the map under the angler's finger.
  const [center] = useState(initialCoordinates ?? position);

  return (
    <ScreenModal animationType="fade" onRequestClose={onClose}>
      <CrosshairMap
        header={
          <ScreenHeader title={t('map.placeTitle')} navigation="close" onNavigate={onClose} />
        }
        focusPositions={center ? [center] : spots}
        hint={t('map.placeHint')}
        confirmLabel={t('map.usePosition')}
        onConfirm={onConfirm}
      >
        <SpotPins spots={spots} />
      </CrosshairMap>
    </ScreenModal>
  );
}
