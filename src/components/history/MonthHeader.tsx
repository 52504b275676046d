import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { MonthTotals } from '../../domain/history/historyRows';
import { useFormatter } from '../../hooks/common/useFormatter';
import { formatCatchTotals } from '../../i18n/formats/catchFormats';
import { useServices } from '../../services/ServicesContext';
import { SectionHeader } from '../common/SectionHeader';

export function MonthHeader({ totals }: { totals: MonthTotals }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getCurrentTime } = useServices();
  const monthStart = moment(totals.month);
  const isCurrentYear = monthStart.isSame(getCurrentTime(), 'year');

  return (
    <View style={styles.header}>
      <SectionHeader
        label={formatter.formatDate(monthStart.valueOf(), isCurrentYear ? 'month' : 'monthYear')}
        value={formatCatchTotals(totals, formatter) ?? t('history.noFish')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
