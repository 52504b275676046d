import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnalyticsReport, SpotRating } from '../../domain/analytics/report';
import { useFormatter } from '../../hooks/common/useFormatter';
import { joinParts } from '../../i18n/formats/joinParts';
import { AppText } from '../common/AppText';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { StarRating } from '../common/StarRating';
import { ReportCard } from './ReportCard';

type RatingListsProps = Pick<AnalyticsReport, 'topSpots' | 'topSectors'>;

export function RatingLists({ topSpots, topSectors }: RatingListsProps): ReactElement {
  const { t } = useTranslation();
  if (topSpots.length === 0) {
    return (
      <ReportCard label={t('analytics.ratings.spotsTitle')}>
        <AppText variant="caption">{t('analytics.ratings.empty')}</AppText>
      </ReportCard>
    );
  }

  return (
    <>
      <RatingList label={t('analytics.ratings.spotsTitle')} ratings={topSpots} />
      {topSectors.length > 0 && (
        <RatingList label={t('analytics.ratings.sectorsTitle')} ratings={topSectors} />
      )}
    </>
  );
}

function RatingList({ label, ratings }: { label: string; ratings: SpotRating[] }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();

  return (
    <>
      <SectionHeader label={label} />
      <ListCard>
        {ratings.map(({ spotId, spotName, sector, averageRating, ratingCount }) => (
          <ListRow
            key={`${spotId}/${sector}`}
            title={sector ?? spotName}
            subtitle={joinParts(
              sector !== null && spotName,
              t('analytics.ratings.ratingCount', { count: ratingCount }),
            )}
            value={formatNumber(averageRating, 1, 1)}
            trailing={<StarRating rating={averageRating} />}
            hasChevron
            onPress={() => router.navigate(`/spot/${spotId}`)}
          />
        ))}
      </ListCard>
    </>
  );
}
