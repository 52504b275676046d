import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { SessionDetail } from '../../domain/session/sessionDetail';
import { PhotoHero } from '../photo/PhotoHero';
import { RodsCard } from './RodsCard';
import { SessionHeadline } from './SessionHeadline';
import { SessionStateNotice } from './SessionStateNotice';
import { SessionTotals } from './SessionTotals';
import { TimelineHeader } from './TimelineHeader';

interface SessionOverviewProps {
  detail: SessionDetail;
  heroHeight: number;
  onPhotoPress: (photoId: string) => void;
}

/** Everything above the timeline's first item. */
export function SessionOverview({
  detail,
  heroHeight,
  onPhotoPress,
}: SessionOverviewProps): ReactElement {
  return (
    <>
      <PhotoHero
        photoId={detail.summary.coverPhotoId}
        height={heroHeight}
        onPhotoPress={onPhotoPress}
      >
        <SessionHeadline detail={detail} />
      </PhotoHero>
      <View style={styles.body}>
        <SessionStateNotice session={detail.session} />
        <SessionTotals detail={detail} />
        <RodsCard detail={detail} />
        <TimelineHeader detail={detail} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
