import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, typography } from '../../constants/theme';
import type { BiteItem, CatchItem } from '../../domain/session/sessionTimeline';
import { useFormatter } from '../../hooks/common/useFormatter';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { RodDot } from '../common/RodDot';
import { PhotoImage } from '../photo/PhotoImage';

interface TimelineRowProps {
  item: BiteItem | CatchItem;
  photoId?: string;
  onPress: (() => void) | undefined;
  /** The row's lines of text. */
  children: ReactNode;
}

export function TimelineRow({ item, photoId, onPress, children }: TimelineRowProps): ReactElement {
  const { formatTime } = useFormatter();
  const content = (
    <>
      <View style={styles.time}>
        <AppText variant="caption" isTabular>
          {formatTime(item.event.at, item.event.utcOffsetMinutes)}
        </AppText>
        <RodDot color={item.rod?.colour ?? colors.chartBar} />
      </View>
      <View style={styles.text}>{children}</View>
      {photoId !== undefined && <PhotoImage photoId={photoId} style={styles.thumbnail} />}
    </>
  );

  return onPress ? (
    <AppPressable onPress={() => onPress()} style={styles.row}>
      {content}
    </AppPressable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  time: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: typography.bodyStrong.lineHeight,
  },
  text: { flex: 1, gap: spacing.xxs },
  thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radii.photo },
});
