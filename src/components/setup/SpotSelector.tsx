import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { SpotSummary } from '../../domain/spots/spotSummary';
import { useHasMap } from '../../hooks/map/useMap';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { SpotOptionSheet } from '../spot/SpotOptionSheet';
import { SpotRow } from '../spot/SpotRow';

interface SpotSelectorProps {
  spots: readonly SpotSummary[];
  selectedSpot: SpotSummary | undefined;
  onChange: (spotId: string) => void;
}

const MAX_SPOT_ROW_COUNT = 3;

export function openNewSpot(): void {
  router.navigate('/spot/new?returnTo=session');
}

/** When `spots` do not all fit, the last row is left for the button that opens the sheet. */
function listVisibleSpots(
  spots: readonly SpotSummary[],
  selectedSpot: SpotSummary | undefined,
): readonly SpotSummary[] {
  if (spots.length <= MAX_SPOT_ROW_COUNT) return spots;
  const firstSpots = spots.slice(0, MAX_SPOT_ROW_COUNT - 1);
  if (selectedSpot === undefined || firstSpots.includes(selectedSpot)) return firstSpots;
  return [...firstSpots.slice(0, -1), selectedSpot];
}

/** Lists the first few `spots`, always with the selected one. A sheet holds them all. */
export function SpotSelector({ spots, selectedSpot, onChange }: SpotSelectorProps): ReactElement {
  const { t } = useTranslation();
  const hasMap = useHasMap();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const listedSpots = listVisibleSpots(spots, selectedSpot);

  function selectSpot(spotId: string): void {
    if (spotId !== selectedSpot?.id) onChange(spotId);
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        label={t('setup.newSession.spot')}
        action={
          hasMap
            ? {
                label: t('setup.newSession.pickOnMap'),
                onPress: () => router.navigate('/spot/pick'),
              }
            : undefined
        }
      />
      <ListCard>
        {listedSpots.map((spot) => (
          <SpotRow
            key={spot.id}
            spot={spot}
            isSelected={spot === selectedSpot}
            onPress={() => selectSpot(spot.id)}
          />
        ))}
        {spots.length > listedSpots.length && (
          <ListRow
            icon="list-outline"
            title={t('setup.newSession.allSpots')}
            hasChevron
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        <ListRow
          icon="locate-outline"
          title={t('setup.newSession.newSpot')}
          subtitle={t('setup.newSession.newSpotHint')}
          onPress={openNewSpot}
        />
      </ListCard>
      {isSheetOpen && (
        <SpotOptionSheet
          title={t('setup.newSession.allSpots')}
          spots={spots}
          selectedSpotId={selectedSpot?.id}
          onSelect={selectSpot}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding keeps the touch target of the header's action inside the scroll view.
  section: { gap: spacing.md, paddingTop: spacing.md },
});
