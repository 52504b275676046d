import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/common/useFormatter';
import { formatCatchTotals } from '../../i18n/formats/catchFormats';
import { joinParts } from '../../i18n/formats/joinParts';
import type { LiveSession } from '../../lib/session/liveSessions';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { DepthContours } from '../common/DepthContours';
import { SessionClock } from '../live/SessionClock';
import { RodTimerRow } from '../rod/RodTimerRow';

export function ActiveSessionCard({ liveSession }: { liveSession: LiveSession }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { summary, rods } = liveSession;
  const biteCount = t('common.biteCount', { count: summary.biteCount });

  return (
    <Card>
      <DepthContours centerX={0.9} centerY={0.12} ringCount={9} opacity={0.6} />
      <View style={styles.statusRow}>
        <Badge label={t('home.fishingNow')} tone="good" hasDot />
        <AppText variant="bodyStrong" isTabular>
          <SessionClock startedAt={summary.startedAt} />
        </AppText>
      </View>
      <View>
        <AppText role="heading" variant="figure" numberOfLines={2}>
          {formatter.formatSpotLabel(summary)}
        </AppText>
        <AppText variant="caption">
          {joinParts(biteCount, formatCatchTotals(summary, formatter))}
        </AppText>
      </View>
      {rods.map((rod) => (
        <RodTimerRow key={rod.id} rod={rod} />
      ))}
      <Button
        label={t('home.openSession')}
        onPress={() =>
          router.navigate({ pathname: '/session/live', params: { sessionId: summary.id } })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  statusRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
