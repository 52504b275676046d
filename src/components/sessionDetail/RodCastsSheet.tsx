import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import {
  groupCastsBySetup,
  sumCastDurations,
  type RodActivity,
} from '../../domain/session/rodActivity';
import type { CountedCast } from '../../domain/session/sessionDetail';
import { useFormatter } from '../../hooks/common/useFormatter';
import { joinParts } from '../../i18n/formats/joinParts';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { RodDot } from '../common/RodDot';
import { SetupGrid } from '../rod/SetupGrid';

interface RodCastsSheetProps {
  activity: RodActivity;
  onClose: () => void;
}

/** Lists a rod's casts, under each setup that it was fished with. */
export function RodCastsSheet({ activity, onClose }: RodCastsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { rod, casts, catches } = activity;

  return (
    <BottomSheet title={rod.name} onClose={onClose}>
      <View style={styles.row}>
        <RodDot color={rod.colour} />
        <AppText variant="control" style={styles.fill}>
          {joinParts(
            t('common.fishCount', { count: catches.length }),
            t('sessionDetail.rods.castCount', { count: casts.length }),
            t('sessionDetail.rods.timeInWater', {
              duration: formatDuration(sumCastDurations(casts)),
            }),
          )}
        </AppText>
      </View>
      {groupCastsBySetup(casts).map((group, groupIndex) => (
        <Card key={groupIndex} style={styles.group}>
          <SetupGrid setup={group.setup} />
          <Divider />
          {group.casts.map((cast) => (
            <CastRow key={cast.id} cast={cast} activity={activity} />
          ))}
        </Card>
      ))}
    </BottomSheet>
  );
}

function CastRow({ cast, activity }: { cast: CountedCast; activity: RodActivity }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatTime } = useFormatter();
  const { id, startedAt, countedUntil, utcOffsetMinutes } = cast;
  const catchCount = activity.catches.filter(({ castId }) => castId === id).length;
  const biteCount = activity.bites.filter(({ castId }) => castId === id).length;

  return (
    <View accessible style={styles.row}>
      <AppText variant="control" isTabular>
        {formatTime(startedAt, utcOffsetMinutes)}
      </AppText>
      <AppText variant="caption" style={styles.fill}>
        {joinParts(
          formatDate(startedAt, 'weekday', utcOffsetMinutes),
          formatDuration(countedUntil - startedAt),
        )}
      </AppText>
      {biteCount > catchCount && (
        <AppText variant="caption">{t('common.biteCount', { count: biteCount })}</AppText>
      )}
      {catchCount > 0 && (
        <AppText variant="captionStrong" color={colors.accent}>
          {t('common.fishCount', { count: catchCount })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  group: { backgroundColor: colors.background },
});
