import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import type { DaySummary } from '../../domain/forecast/daySummaries';
import { useFormatter } from '../../hooks/common/useFormatter';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { SkyIcon } from '../weather/SkyIcon';
import { getActivityTextColor } from './activityColors';

/** Fits seven touch targets between the margins of a 360 pt screen. */
const DAY_GAP = 3;

interface DaySelectorProps {
  days: readonly DaySummary[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

/** The days share the width, and scroll only when large text makes them wider. */
export function DaySelector({ days, selectedDate, onSelect }: DaySelectorProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('forecast.days')}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.days}
    >
      {days.map((day) => (
        <DayOption
          key={day.date}
          day={day}
          isSelected={day.date === selectedDate}
          onPress={() => onSelect(day.date)}
        />
      ))}
    </ScrollView>
  );
}

interface DayOptionProps {
  day: DaySummary;
  isSelected: boolean;
  onPress: () => void;
}

function DayOption({ day, isSelected, onPress }: DayOptionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const width = sizes.touchTarget * Math.max(fontScale, 1);
  const { at, utcOffsetMinutes, activity } = day.bestHour;
  const dayName = formatDate(at, 'longDay', utcOffsetMinutes);
  const score = activity && formatNumber(activity.score);

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={score ? t('forecast.dayDescription', { day: dayName, score }) : dayName}
      onPress={onPress}
      style={[styles.day, { width }, isSelected && styles.selectedDay]}
    >
      <AppText variant="captionStrong">{formatDate(at, 'weekday', utcOffsetMinutes)}</AppText>
      <SkyIcon sky={day.sky} color={isSelected ? colors.accent : undefined} />
      <AppText variant="control" color={getActivityTextColor(activity)}>
        {score ?? '–'}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  days: { flexGrow: 1, gap: DAY_GAP, paddingHorizontal: spacing.lg },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedDay: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
});
