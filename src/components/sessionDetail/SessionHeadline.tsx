import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import type { Session } from '../../domain/records';
import type { SessionDetail } from '../../domain/session/sessionDetail';
import { getLocalUtcOffsetMinutes } from '../../domain/session/sessionTimes';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useIsSessionEditable } from '../../hooks/session/useSessionDetail';
import { joinParts } from '../../i18n/formats/joinParts';
import type { Formatter } from '../../i18n/formatter';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { SessionRating } from './SessionRating';

export function SessionHeadline({ detail }: { detail: SessionDetail }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { session, summary, loadedAt } = detail;
  const isEditable = useIsSessionEditable(session);
  const year = formatter.formatDate(session.startedAt, 'year', session.utcOffsetMinutes);
  const isCurrentYear = year === formatter.formatDate(loadedAt, 'year');
  const spotLabel = formatter.formatSpotLabel(summary);

  return (
    <>
      <AppText variant="label" color={colors.accent}>
        {joinParts(
          t(`fishingTypes.${session.fishingType}`),
          session.overnight && t('setup.newSession.overnight'),
          !isCurrentYear && year,
        )}
      </AppText>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title" style={styles.fill}>
          {session.title ?? spotLabel}
        </AppText>
        {isEditable && (
          <IconButton
            icon="create-outline"
            color={colors.textSecondary}
            label={t('sessionDetail.edit.title')}
            onPress={() => router.navigate(`/session/edit?sessionId=${session.id}`)}
          />
        )}
      </View>
      {session.title !== null && <AppText color={colors.textSecondary}>{spotLabel}</AppText>}
      <View style={styles.row}>
        <AppText variant="caption" style={styles.fill}>
          {describeTimes(session, formatter)}
        </AppText>
        {session.state === 'ended' && <SessionRating session={session} />}
      </View>
    </>
  );
}

/** "Sat 26 Sep 07:00 – 12:10", "Fri 2 Oct 17:15 – Sun 4 Oct 10:20" */
function describeTimes(session: Session, { t, formatDate, formatTime }: Formatter): string {
  const { startedAt, endedAt, utcOffsetMinutes: startOffset } = session;
  const start = formatDate(startedAt, 'dayTime', startOffset);
  if (endedAt === null) return t('sessionDetail.since', { time: start });

  const endOffset = getLocalUtcOffsetMinutes(session, endedAt);
  const isOneDay =
    formatDate(startedAt, 'day', startOffset) === formatDate(endedAt, 'day', endOffset);
  const end = isOneDay ? formatTime(endedAt, endOffset) : formatDate(endedAt, 'dayTime', endOffset);
  return `${start} – ${end}`;
}

const styles = StyleSheet.create({
  // The margin aligns the Edit button with the header's last button.
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  fill: { flex: 1 },
});
