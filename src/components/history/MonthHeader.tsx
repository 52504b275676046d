import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { MonthTotals } from '../../domain/historyRows';
import { useFormatter } from '../../hooks/useFormatter';
import { joinParts } from '../../i18n/formats/joinParts';
import { useServices } from '../../services/ServicesContext';
import { SectionHeader } from '../common/SectionHeader';

export function MonthHeader({ month, catchCount, totalWeightKg }: MonthTotals): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTotalWeight } = useFormatter();
  const { getCurrentTime } = useServices();
  const monthStart = moment(month);
  const isCurrentYear = monthStart.isSame(getCurrentTime(), 'year');
  const totalsText = joinParts(
    t('common.fishCount', { count: catchCount }),
    formatTotalWeight(totalWeightKg),
  );

  return (
    <View style={styles.header}>
      <SectionHeader
        label={formatDate(monthStart.valueOf(), isCurrentYear ? 'month' : 'monthYear')}
        value={catchCount > 0 ? totalsText : t('history.noFish')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
