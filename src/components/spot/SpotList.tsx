import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import type { SpotSummary } from '../../domain/spots/spotSummary';
import { Divider } from '../common/Divider';
import { SpotRow } from './SpotRow';

interface SpotListProps {
  spots: SpotSummary[];
  onSpotPress: (spotId: string) => void;
}

export function SpotList({ spots, onSpotPress }: SpotListProps): ReactElement {
  return (
    <FlashList
      data={spots}
      keyExtractor={(spot) => spot.id}
      renderItem={({ item: spot }) => <SpotRow spot={spot} onPress={() => onSpotPress(spot.id)} />}
      ItemSeparatorComponent={Divider}
      maintainVisibleContentPosition={{ disabled: true }}
      indicatorStyle="white"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
});
