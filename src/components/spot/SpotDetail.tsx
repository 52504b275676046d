import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { SessionSummary } from '../../domain/session/sessionSummary';
import type { SpotSummary } from '../../domain/spots/spotSummary';
import { useSpotSessions } from '../../hooks/spots/useSpotSessions';
import { EmptyState } from '../common/EmptyState';
import { QueryView } from '../common/QueryView';
import { ScreenContainer } from '../common/ScreenContainer';
import { SectionHeader } from '../common/SectionHeader';
import { SessionCard } from '../session/SessionCard';
import { SpotHeader } from './SpotHeader';
import { SpotMapBanner } from './SpotMapBanner';
import { SpotOverview } from './SpotOverview';
import { SpotStatistics } from './SpotStatistics';

/** The scroll offset at which the spot's name reaches the header. */
const OPAQUE_HEADER_OFFSET = 150;

function renderSession({ item: summary }: { item: SessionSummary }): ReactElement {
  return (
    <View style={styles.session}>
      <SessionCard summary={summary} heading={summary.sector ?? undefined} />
    </View>
  );
}

export function SpotDetail({ spot }: { spot: SpotSummary }): ReactElement {
  const { t } = useTranslation();
  const sessionsQuery = useSpotSessions(spot.id);
  const [isScrolled, setIsScrolled] = useState(false);

  const listHeader = (
    <View style={styles.listHeader}>
      <SpotMapBanner spot={spot} />
      <SpotOverview spot={spot} />
      <SpotStatistics spotId={spot.id} />
      <QueryView query={sessionsQuery}>
        {(sessions) =>
          sessions.length > 0 ? (
            <SectionHeader label={t('spots.detail.sessions')} />
          ) : (
            <EmptyState
              title={t('spots.detail.noSessionsTitle')}
              message={t('spots.detail.noSessionsMessage')}
            />
          )
        }
      </QueryView>
    </View>
  );

  return (
    <ScreenContainer edges={['bottom']} isScrollable={false} isPadded={false}>
      <SpotHeader spot={spot} isCollapsed={isScrolled} />
      <FlashList
        data={sessionsQuery.data}
        keyExtractor={(summary) => summary.id}
        renderItem={renderSession}
        ListHeaderComponent={listHeader}
        onEndReached={() => void sessionsQuery.fetchNextPage({ cancelRefetch: false })}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > OPAQUE_HEADER_OFFSET)
        }
        maintainVisibleContentPosition={{ disabled: true }}
        indicatorStyle="white"
        contentContainerStyle={styles.content}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  listHeader: { gap: spacing.md },
  session: { paddingTop: spacing.sm },
});
