import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import type { Bite, RodEvent } from '../../domain/records';
import type { BiteItem, CatchItem, TimelineItem } from '../../domain/session/sessionTimeline';
import { useFormatter } from '../../hooks/common/useFormatter';
import { formatCatchTitle } from '../../i18n/formats/catchFormats';
import { joinParts } from '../../i18n/formats/joinParts';
import { AppText } from '../common/AppText';
import { CatchWeatherRow } from '../weather/CatchWeatherRow';
import { TimelineRow } from './TimelineRow';

interface TimelineItemProps<Item> {
  item: Item;
  /** Undefined while the session is read-only. */
  onBitePress: ((bite: Bite) => void) | undefined;
}

export function TimelineItemView({
  item,
  onBitePress,
}: TimelineItemProps<TimelineItem>): ReactElement {
  switch (item.type) {
    case 'day':
      return <DayHeading event={item.event} />;
    case 'bite':
      return <BiteRow item={item} onBitePress={onBitePress} />;
    case 'catch':
      return <CatchRow item={item} />;
  }
}

function DayHeading({ event }: { event: RodEvent }): ReactElement {
  const { formatDate } = useFormatter();
  return (
    <AppText role="heading" variant="label" style={styles.day}>
      {formatDate(event.at, 'longDay', event.utcOffsetMinutes)}
    </AppText>
  );
}

function BiteRow({ item, onBitePress }: TimelineItemProps<BiteItem>): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { event: bite, rod, cast } = item;
  const duration = cast && formatDuration(bite.at - cast.startedAt);

  return (
    <TimelineRow item={item} onPress={onBitePress && (() => onBitePress(bite))}>
      <AppText variant="bodyStrong" color={colors.textSecondary}>
        {t(`sessionDetail.timeline.bite.${bite.outcome ?? 'unknown'}`)}
      </AppText>
      <AppText variant="caption">
        {joinParts(rod?.name, duration && t('sessionDetail.timeline.afterCast', { duration }))}
      </AppText>
    </TimelineRow>
  );
}

function CatchRow({ item }: { item: CatchItem }): ReactElement {
  const formatter = useFormatter();
  const { event: catchRecord, rod, cast, photo, weather } = item;

  return (
    <TimelineRow
      item={item}
      photoId={photo?.id}
      onPress={() => router.navigate(`/catch/${catchRecord.id}`)}
    >
      <AppText variant="bodyStrong">{formatCatchTitle(catchRecord, formatter)}</AppText>
      <AppText variant="caption" numberOfLines={2}>
        {joinParts(rod?.name, cast?.rig, cast?.hookBait)}
      </AppText>
      <CatchWeatherRow weather={weather} />
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
