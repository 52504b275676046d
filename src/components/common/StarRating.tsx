import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { RATING_RANGE } from '../../domain/limits';
import { Icon, type IconName } from './Icon';

export const STAR_VALUES = range(RATING_RANGE.min, RATING_RANGE.max + 1);

const DEFAULT_STAR_SIZE = 14;

interface StarRatingProps {
  /** An average is drawn to the nearest half star. Null is unrated. */
  rating: number | null;
  size?: number;
}

function getStarIcon(starValue: number, rating: number): IconName {
  const roundedRating = Math.round(rating * 2) / 2;
  if (roundedRating >= starValue) return 'star';
  return roundedRating > starValue - 1 ? 'star-half' : 'star-outline';
}

export function StarRating({ rating, size = DEFAULT_STAR_SIZE }: StarRatingProps): ReactElement {
  const { t } = useTranslation();
  const label =
    rating === null
      ? t('common.notRated')
      : t('common.rated', { rating, maximumFractionDigits: 1 });

  return (
    <View accessible role="img" aria-label={label} style={styles.stars}>
      {STAR_VALUES.map((starValue) => {
        const icon = getStarIcon(starValue, rating ?? 0);
        const color = icon === 'star-outline' ? colors.chartBar : colors.accent;
        return <Icon key={starValue} name={icon} size={size} color={color} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
});
