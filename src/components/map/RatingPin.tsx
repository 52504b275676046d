import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, typography } from '../../constants/theme';
import { getRatingBand } from '../../domain/spots/spotSummary';
import { useFormatter } from '../../hooks/common/useFormatter';
import { Icon } from '../common/Icon';
import { MapText } from './MapText';

const PIN_COLORS = {
  good: { fill: colors.good, border: colors.good, content: colors.onAccent },
  fair: { fill: colors.fair, border: colors.fair, content: colors.onAccent },
  low: { fill: colors.low, border: colors.low, content: colors.textPrimary },
  unrated: { fill: colors.raised, border: colors.textSecondary, content: colors.textPrimary },
};

export function RatingPin({ averageRating }: { averageRating: number | null }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const isRated = averageRating !== null;
  const { fill, border, content } = PIN_COLORS[isRated ? getRatingBand(averageRating) : 'unrated'];

  return (
    <View style={[styles.pin, { backgroundColor: fill, borderColor: border }]}>
      <Icon
        name={isRated ? 'star' : 'star-outline'}
        size={typography.caption.fontSize}
        color={content}
      />
      <MapText variant="control" color={content}>
        {isRated ? formatNumber(averageRating, 1, 1) : t('map.unratedPin')}
      </MapText>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: spacing.xxl,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
  },
});
