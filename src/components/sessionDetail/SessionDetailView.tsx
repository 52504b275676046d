import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import type { Bite } from '../../domain/records';
import type { SessionDetail } from '../../domain/sessionDetail';
import { buildTimeline } from '../../domain/sessionTimeline';
import { useFormatter } from '../../hooks/useFormatter';
import { useHeroLayout } from '../../hooks/useHeroLayout';
import { useIsSessionEditable } from '../../hooks/useSessionDetail';
import { ScreenContainer } from '../common/ScreenContainer';
import { HeroHeader } from '../photo/HeroHeader';
import { BiteSheet } from './BiteSheet';
import { SessionActions } from './SessionActions';
import { SessionMarkers } from './SessionMarkers';
import { SessionOverview } from './SessionOverview';
import { TimelineItemView } from './TimelineItemView';

const PHOTO_ASPECT_RATIO = 3 / 2;

/** One virtualized list: the overview is its header, and the timeline its items. */
export function SessionDetailView({ detail }: { detail: SessionDetail }): ReactElement {
  const { formatDate, formatSpotLabel } = useFormatter();
  const { session, summary } = detail;
  const timeline = useMemo(() => buildTimeline(detail), [detail]);
  const hero = useHeroLayout(summary.coverPhotoId !== null, PHOTO_ASPECT_RATIO);
  const isEditable = useIsSessionEditable(session);
  const [editedBite, setEditedBite] = useState<Bite | null>(null);

  return (
    <ScreenContainer edges={['bottom']} isScrollable={false} isPadded={false}>
      <HeroHeader
        title={session.title ?? formatSpotLabel(summary)}
        subtitle={formatDate(session.startedAt, 'dayWithYear', session.utcOffsetMinutes)}
        isCollapsed={hero.isCollapsed}
        actions={<SessionActions detail={detail} />}
      />
      <FlashList
        data={timeline}
        keyExtractor={({ type, event }) => `${type}:${event.id}`}
        getItemType={({ type }) => type}
        renderItem={({ item }) => (
          <TimelineItemView item={item} onBitePress={isEditable ? setEditedBite : undefined} />
        )}
        ListHeaderComponent={<SessionOverview detail={detail} heroHeight={hero.heroHeight} />}
        ListFooterComponent={<SessionMarkers markers={detail.markers} />}
        maintainVisibleContentPosition={{ disabled: true }}
        indicatorStyle="white"
        contentContainerStyle={styles.content}
        onScroll={hero.handleScroll}
      />
      {editedBite && (
        <BiteSheet
          detail={detail}
          bite={editedBite}
          initialRodId={editedBite.rodId}
          onClose={() => setEditedBite(null)}
        />
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
});
