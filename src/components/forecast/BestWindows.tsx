import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import type { BestWindow } from '../../domain/forecast/bestWindows';
import type { DaySummary } from '../../domain/forecast/daySummaries';
import {
  findBestHour,
  getHourScore,
  listRemainingHours,
  type ScoredHour,
} from '../../domain/forecast/scoredHours';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useWeatherFormats } from '../../hooks/weather/useWeatherFormats';
import { joinParts } from '../../i18n/formats/joinParts';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { SectionHeader } from '../common/SectionHeader';
import { ScoringSheet } from './ScoringSheet';

interface BestWindowsProps {
  day: DaySummary;
  now: number;
  onHourSelect: (hour: ScoredHour) => void;
}

export function BestWindows({ day, now, onHourSelect }: BestWindowsProps): ReactElement {
  const { t } = useTranslation();
  const [isScoringOpen, setIsScoringOpen] = useState(false);

  return (
    <>
      <SectionHeader
        label={t('forecast.windows.heading')}
        action={{ label: t('forecast.scoring.open'), onPress: () => setIsScoringOpen(true) }}
      />
      {day.bestWindows.length === 0 ? (
        <NoWindowNotice bestHour={findBestHour(listRemainingHours(day.hours, now))} />
      ) : (
        <View style={styles.windows}>
          {day.bestWindows.map((bestWindow) => (
            <WindowCard
              key={bestWindow.start.at}
              bestWindow={bestWindow}
              hasEnded={bestWindow.end.at <= now}
              onPress={() => onHourSelect(bestWindow.peakHour)}
            />
          ))}
        </View>
      )}
      {isScoringOpen && <ScoringSheet onClose={() => setIsScoringOpen(false)} />}
    </>
  );
}

interface WindowCardProps {
  bestWindow: BestWindow;
  hasEnded: boolean;
  onPress: () => void;
}

function WindowCard({ bestWindow, hasEnded, onPress }: WindowCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { formatSpotTime } = useWeatherFormats();
  const { start, end, peakHour } = bestWindow;

  return (
    <Card onPress={onPress} style={styles.window}>
      <AppText variant="bodyStrong" color={hasEnded ? colors.textMuted : colors.textPrimary}>
        {t('forecast.windows.range', { start: formatSpotTime(start), end: formatSpotTime(end) })}
      </AppText>
      <AppText variant="caption" color={hasEnded ? colors.textMuted : colors.good}>
        {joinParts(
          t(`forecast.dayPart.${peakHour.dayPart}`),
          t('forecast.windows.peak', { score: formatNumber(getHourScore(peakHour)) }),
        )}
      </AppText>
    </Card>
  );
}

function NoWindowNotice({ bestHour }: { bestHour: ScoredHour | undefined }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { formatSpotTime } = useWeatherFormats();
  if (!bestHour?.activity) return <Notice message={t('forecast.windows.noReadings')} />;

  return (
    <Notice
      title={t('forecast.windows.noneTitle')}
      message={t('forecast.windows.bestHour', {
        time: formatSpotTime(bestHour),
        score: formatNumber(bestHour.activity.score),
      })}
    />
  );
}

const styles = StyleSheet.create({
  windows: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  window: { flexGrow: 1, flexBasis: '45%', gap: 0, paddingVertical: spacing.md },
});
