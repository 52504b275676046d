import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { SessionDetail } from '../../domain/sessionDetail';
import { pairPhotosWithCatches } from '../../domain/sessionTimeline';
import { PhotoHero } from '../photo/PhotoHero';
import { PhotoStrip } from '../photo/PhotoStrip';
import { PhotoViewer } from '../photo/PhotoViewer';
import { RodsCard } from './RodsCard';
import { SessionHeadline } from './SessionHeadline';
import { SessionStateNotice } from './SessionStateNotice';
import { SessionTotals } from './SessionTotals';
import { TimelineHeader } from './TimelineHeader';

interface SessionOverviewProps {
  detail: SessionDetail;
  heroHeight: number;
}

/** Everything above the timeline's first item. */
export function SessionOverview({ detail, heroHeight }: SessionOverviewProps): ReactElement {
  const [viewedPhotoId, setViewedPhotoId] = useState<string | null>(null);
  const photos = pairPhotosWithCatches(detail.photos, detail.catches);

  return (
    <>
      <PhotoHero
        photoId={detail.summary.coverPhotoId}
        height={heroHeight}
        onPhotoPress={setViewedPhotoId}
      >
        <SessionHeadline detail={detail} />
      </PhotoHero>
      <View style={styles.body}>
        <SessionStateNotice session={detail.session} />
        <SessionTotals detail={detail} />
        <RodsCard detail={detail} />
        {photos.length > 1 && <PhotoStrip photos={photos} onPhotoPress={setViewedPhotoId} />}
        <TimelineHeader detail={detail} />
      </View>
      {viewedPhotoId !== null && (
        <PhotoViewer
          photos={photos}
          initialPhotoId={viewedPhotoId}
          onClose={() => setViewedPhotoId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
