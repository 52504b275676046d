import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../constants/theme';
import { AppPressable } from './AppPressable';
import { Icon } from './Icon';
import { STAR_VALUES } from './StarRating';

interface StarRatingInputProps {
  /** Names the group for screen readers. */
  label: string;
  rating: number | null;
  onChange: (rating: number) => void;
}

const STAR_SIZE = 30;

export function StarRatingInput({ label, rating, onChange }: StarRatingInputProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={label} style={styles.stars}>
      {STAR_VALUES.map((starValue) => {
        const isFilled = rating !== null && starValue <= rating;
        return (
          <AppPressable
            key={starValue}
            role="radio"
            aria-label={t('common.starCount', { count: starValue })}
            aria-checked={starValue === rating}
            onPress={() => onChange(starValue)}
            style={styles.star}
          >
            <Icon
              name={isFilled ? 'star' : 'star-outline'}
              size={STAR_SIZE}
              color={isFilled ? colors.accent : colors.chartBar}
            />
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
  star: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
});
