import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { WeatherReadings } from '../../domain/weather/weather';
import { AppText } from '../common/AppText';
import { useReadingItems } from './useReadingItems';

export function ReadingGrid({ readings }: { readings: WeatherReadings }): ReactElement {
  const { t } = useTranslation();
  const { wind, pressure, cloud, rain } = useReadingItems(readings);

  return (
    <View style={styles.grid}>
      {[wind, pressure, cloud, rain].map(({ icon, label, value }) => (
        <View key={label} accessible style={styles.cell}>
          <View style={styles.label}>
            {icon}
            <AppText variant="caption">{label}</AppText>
          </View>
          <AppText variant="bodyStrong">{value ?? t('weather.noData')}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { width: '50%' },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
