import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { shiftPeriod, type Period } from '../../domain/analytics/period';
import { getCalendarDay, type DateRange } from '../../domain/dateRange';
import { useClockValue } from '../../hooks/common/useClockValue';
import { useFormatter } from '../../hooks/common/useFormatter';
import { formatPeriod } from '../../i18n/formats/analyticsFormats';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Spinner } from '../common/Spinner';

interface PeriodStepperProps {
  period: Period;
  logRange: DateRange;
  isLoading: boolean;
  onChange: (period: Period) => void;
}

/** Steps between the period of the first session and the current one. */
export function PeriodStepper({
  period,
  logRange,
  isLoading,
  onChange,
}: PeriodStepperProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useClockValue(getCalendarDay);

  return (
    <View style={styles.stepper}>
      <AppText role="heading" aria-live="polite" variant="heading" style={styles.title}>
        {formatPeriod(period.range, formatter)}
      </AppText>
      {isLoading && <Spinner />}
      <IconButton
        icon="chevron-back"
        label={t('analytics.period.previous')}
        color={colors.accent}
        isDisabled={period.range.firstDay <= logRange.firstDay}
        onPress={() => onChange(shiftPeriod(period, -1))}
      />
      <IconButton
        icon="chevron-forward"
        label={t('analytics.period.next')}
        color={colors.accent}
        isDisabled={period.range.lastDay >= today}
        onPress={() => onChange(shiftPeriod(period, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets supply the space around the title.
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  title: { flex: 1 },
});
