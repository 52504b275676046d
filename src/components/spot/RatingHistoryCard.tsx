import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RatingHistory } from '../../domain/spots/ratingHistory';
import { useFormatter } from '../../hooks/common/useFormatter';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';
import { RatingChart } from './RatingChart';

export function RatingHistoryCard({ history }: { history: RatingHistory }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { points, sessionsPerPoint, trend, earlierRating, laterRating } = history;

  return (
    <Card>
      <View>
        <SectionHeader label={t('spots.ratingHistory.title')} />
        <AppText variant="bodyStrong">
          {t(`spots.ratingHistory.${trend}`, {
            earlier: formatNumber(earlierRating, 1, 1),
            later: formatNumber(laterRating, 1, 1),
          })}
        </AppText>
      </View>
      <RatingChart points={points} />
      {sessionsPerPoint > 1 && (
        <AppText variant="caption">
          {t('spots.ratingHistory.groupedPoints', { count: sessionsPerPoint })}
        </AppText>
      )}
    </Card>
  );
}
