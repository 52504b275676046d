import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Coordinates } from '../../domain/records';
import { formatCoordinates } from '../../domain/spots/coordinates';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ScreenContainer } from '../common/ScreenContainer';
import { Crosshair } from './Crosshair';
import { MapControls } from './MapControls';
import { OfflineMap } from './OfflineMap';
import { PositionMarker } from './PositionMarker';

interface CrosshairMapProps {
  header: ReactNode;
  focusPositions: Coordinates[];
  hint: string;
  confirmLabel: string;
  /** Receives the position under the crosshair, as `formatCoordinates` writes it. */
  onConfirm: (coordinatesText: string) => void;
  children?: ReactNode;
}

/** A whole screen on which the angler moves the map under a crosshair. */
export function CrosshairMap({
  header,
  focusPositions,
  hint,
  confirmLabel,
  onConfirm,
  children,
}: CrosshairMapProps): ReactElement {
  const [center, setCenter] = useState<Coordinates | null>(null);
  const coordinatesText = center ? formatCoordinates(center) : '';

  const footer = (
    <>
      <AppText variant="bodyStrong" align="center" isTabular>
        {coordinatesText}
      </AppText>
      <AppText variant="caption" align="center">
        {hint}
      </AppText>
      <Button label={confirmLabel} onPress={() => onConfirm(coordinatesText)} />
    </>
  );

  return (
    <ScreenContainer header={header} footer={footer} isScrollable={false} isPadded={false}>
      <OfflineMap focusPositions={focusPositions} onCameraChange={setCenter} style={styles.map}>
        <PositionMarker />
        <Crosshair />
        {children}
        <MapControls />
      </OfflineMap>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
