import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { Bite } from '../../domain/records';
import type { SessionDetail } from '../../domain/session/sessionDetail';
import { buildTimeline, pairPhotosWithCatches } from '../../domain/session/sessionTimeline';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useHeroLayout } from '../../hooks/photos/useHeroLayout';
import { useIsSessionEditable } from '../../hooks/session/useSessionDetail';
import { ScreenContainer } from '../common/ScreenContainer';
import { HeroHeader } from '../photo/HeroHeader';
import { PhotoStrip } from '../photo/PhotoStrip';
import { PhotoViewer } from '../photo/PhotoViewer';
import { WeatherCredit } from '../weather/WeatherCredit';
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
  const photos = pairPhotosWithCatches(detail.photos, detail.catches);
  const hero = useHeroLayout(photos.length > 0, PHOTO_ASPECT_RATIO);
  const isEditable = useIsSessionEditable(session);
  const [editedBite, setEditedBite] = useState<Bite | null>(null);
  const [viewedPhotoId, setViewedPhotoId] = useState<string | null>(null);

  return (
    <ScreenContainer edges={['bottom']} isScrollable={false} isPadded={false}>
      <HeroHeader
        title={session.title ?? formatSpotLabel({ ...summary, sector: null })}
        subtitle={formatDate(session.startedAt, 'dayWithYear', session.utcOffsetMinutes)}
        isCollapsed={hero.isCollapsed}
        hasShade={photos.length > 0}
        actions={<SessionActions detail={detail} />}
      />
      <FlashList
        data={timeline}
        keyExtractor={({ type, event }) => `${type}:${event.id}`}
        getItemType={({ type }) => type}
        renderItem={({ item }) => (
          <TimelineItemView item={item} onBitePress={isEditable ? setEditedBite : undefined} />
        )}
        ListHeaderComponent={
          <SessionOverview
            detail={detail}
            heroHeight={hero.heroHeight}
            onPhotoPress={setViewedPhotoId}
          />
        }
        ListFooterComponent={
          <View style={styles.footer}>
            <WeatherCredit sources={detail.weatherSnapshots} />
            {photos.length > 1 && <PhotoStrip photos={photos} onPhotoPress={setViewedPhotoId} />}
            <SessionMarkers markers={detail.markers} />
          </View>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        indicatorStyle="white"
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
      {viewedPhotoId !== null && (
        <PhotoViewer
          photos={photos}
          initialPhotoId={viewedPhotoId}
          onClose={() => setViewedPhotoId(null)}
        />
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, padding: spacing.lg },
});
