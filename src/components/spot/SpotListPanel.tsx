import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { sortByRating, type SpotSummary } from '../../domain/spots/spotSummary';
import { useHasMap } from '../../hooks/map/useMap';
import { useIsFirstSyncRunning } from '../../hooks/sync/useSync';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { LoadingPlaceholder } from '../common/LoadingPlaceholder';
import { Notice } from '../common/Notice';
import { TextButton } from '../common/TextButton';
import { SpotList } from './SpotList';

const COLLAPSED_ROW_COUNT = 3;

interface SpotListPanelProps {
  spots: SpotSummary[];
  onSpotPress: (spotId: string) => void;
  onAddPress: () => void;
}

/** The spots, best rated first, below the map. In a build with no map it takes the map's space. */
export function SpotListPanel({
  spots,
  onSpotPress,
  onAddPress,
}: SpotListPanelProps): ReactElement {
  const { t } = useTranslation();
  const hasMap = useHasMap();
  const [isExpanded, setIsExpanded] = useState(false);
  const isFirstSyncRunning = useIsFirstSyncRunning();
  const hasSpots = spots.length > 0;
  const heightStyle = isExpanded ? styles.expanded : styles.collapsed;

  if (!hasSpots && isFirstSyncRunning) return <LoadingPlaceholder heights={[sizes.row]} />;

  return (
    <View style={hasMap ? [styles.panel, hasSpots && heightStyle] : styles.fill}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {hasSpots ? t('map.spotCount', { count: spots.length }) : t('map.emptyTitle')}
        </AppText>
        {hasMap && (isExpanded || spots.length > COLLAPSED_ROW_COUNT) && (
          <IconButton
            icon={isExpanded ? 'chevron-down' : 'chevron-up'}
            label={isExpanded ? t('map.collapseList') : t('map.expandList')}
            color={colors.textSecondary}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        <TextButton label={t('map.addSpot')} onPress={onAddPress} style={styles.addButton} />
      </View>
      {!hasMap && (
        <View style={styles.message}>
          <Notice icon="map-outline" message={t('map.unavailable')} />
        </View>
      )}
      {hasSpots ? (
        <SpotList spots={sortByRating(spots)} onSpotPress={onSpotPress} />
      ) : (
        <AppText color={colors.textSecondary} style={styles.message}>
          {t('map.emptyMessage')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: {
    marginTop: -spacing.sm,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderWidth: sizes.border,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  collapsed: { height: '33%' },
  expanded: { height: '60%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  title: { flexShrink: 1 },
  addButton: { marginLeft: 'auto' },
  message: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
