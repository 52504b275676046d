import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import type { SessionSummary } from '../../domain/session/sessionSummary';
import { useFormatter } from '../../hooks/common/useFormatter';
import { joinParts } from '../../i18n/formats/joinParts';
import type { Formatter } from '../../i18n/formatter';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DepthContours } from '../common/DepthContours';
import { StarRating } from '../common/StarRating';
import { PhotoImage } from '../photo/PhotoImage';

interface SessionCardProps {
  summary: SessionSummary;
  /** Defaults to the spot's name. */
  heading?: string;
  /** Shows the photo across the top instead of as a thumbnail. */
  isFeatured?: boolean;
}

/** Opens Session Detail. */
export function SessionCard({
  summary,
  heading,
  isFeatured = false,
}: SessionCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const hasCatches = summary.catchCount > 0;
  const isBlank = !hasCatches && summary.endedAt !== null;
  const pictureStyle = [styles.picture, isFeatured ? styles.banner : styles.thumbnail];

  return (
    <Card
      style={[styles.card, !isFeatured && styles.compactCard]}
      onPress={() => router.navigate(`/session/${summary.id}`)}
    >
      {summary.coverPhotoId === null ? (
        <View style={pictureStyle}>
          <DepthContours centerX={0.6} centerY={0.45} ringCount={8} scale={isFeatured ? 1 : 0.4} />
        </View>
      ) : (
        <PhotoImage photoId={summary.coverPhotoId} style={pictureStyle} />
      )}
      <View style={styles.text}>
        <View style={styles.row}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.fill}>
            {heading ?? summary.spotName ?? t('common.unknownSpot')}
          </AppText>
          {hasCatches && (
            <AppText variant="bodyStrong">
              {formatter.formatTotalWeight(summary.totalWeightKg)}
            </AppText>
          )}
          {isBlank && (
            <AppText variant="bodyStrong" color={colors.textSecondary}>
              {t('home.blank')}
            </AppText>
          )}
        </View>
        <AppText variant="caption">{describeDates(summary, formatter)}</AppText>
        <View style={styles.row}>
          <AppText variant="caption" style={styles.fill}>
            {describeResult(summary, formatter)}
          </AppText>
          {summary.rating !== null && <StarRating rating={summary.rating} />}
        </View>
      </View>
    </Card>
  );
}

function describeDates(
  { startedAt, endedAt, utcOffsetMinutes }: SessionSummary,
  { t, formatDayRange, formatDuration }: Formatter,
): string {
  return joinParts(
    formatDayRange(startedAt, endedAt ?? startedAt, utcOffsetMinutes),
    endedAt === null ? t('home.fishingNow') : formatDuration(endedAt - startedAt),
  );
}

function describeResult(
  { biteCount, catchCount, bestWeightKg }: SessionSummary,
  { t, formatWeight }: Formatter,
): string {
  if (bestWeightKg === null) return t('common.biteCount', { count: biteCount });
  return joinParts(
    t('common.fishCount', { count: catchCount }),
    t('home.bestWeight', { weight: formatWeight(bestWeightKg) }),
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  compactCard: { flexDirection: 'row', alignItems: 'center' },
  picture: { borderRadius: radii.photo, overflow: 'hidden', backgroundColor: colors.water },
  thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail },
  banner: { aspectRatio: 16 / 9 },
  text: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
