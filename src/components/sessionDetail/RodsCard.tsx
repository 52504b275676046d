import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { listRodActivities, sumCastDurations } from '../../domain/session/rodActivity';
import type { SessionDetail } from '../../domain/session/sessionDetail';
import { DAY_MS, HOUR_MS } from '../../domain/time';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useSessionTimeFormats } from '../../hooks/session/useSessionTimeFormats';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';
import { RodActivityRow } from './RodActivityRow';
import { RodCastsSheet } from './RodCastsSheet';

/** Charts each rod across the session. Pressing a rod lists its casts. */
export function RodsCard({ detail }: { detail: SessionDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { session, casts, loadedAt } = detail;
  const { formatLocalDayTime, formatLocalTime } = useSessionTimeFormats(session);
  const [openRodId, setOpenRodId] = useState<string | null>(null);

  const activities = listRodActivities(detail);
  const openActivity = activities.find(({ rod }) => rod.id === openRodId);
  const sessionSpan = { startAt: session.startedAt, endAt: session.endedAt ?? loadedAt };
  const rodHours = Number((sumCastDurations(casts) / HOUR_MS).toFixed(1));
  const isMultiDay = sessionSpan.endAt - sessionSpan.startAt >= DAY_MS;
  const formatAxisTime = isMultiDay ? formatLocalDayTime : formatLocalTime;

  return (
    <Card style={styles.card}>
      <SectionHeader
        label={t('sessionDetail.rods.heading')}
        value={t('sessionDetail.rods.rodHours', {
          count: rodHours,
          rodHours: formatNumber(rodHours, 1),
        })}
      />
      {activities.map((activity) => (
        <RodActivityRow
          key={activity.rod.id}
          activity={activity}
          sessionSpan={sessionSpan}
          onPress={() => setOpenRodId(activity.rod.id)}
        />
      ))}
      <View aria-hidden style={styles.axis}>
        <AppText variant="axis">{formatAxisTime(sessionSpan.startAt)}</AppText>
        <AppText variant="axis">{formatAxisTime(sessionSpan.endAt)}</AppText>
      </View>
      {openActivity && <RodCastsSheet activity={openActivity} onClose={() => setOpenRodId(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs + spacing.xxs, paddingVertical: spacing.md },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
