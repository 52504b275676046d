import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Stat } from '../../i18n/formats/statFormats';
import { AppText } from './AppText';
import { Card } from './Card';

interface StatRowProps {
  stats: readonly Stat[];
}

/** A card of figures, each above its label. Figures that do not fit wrap to a second line. */
export function StatRow({ stats }: StatRowProps): ReactElement {
  return (
    <Card style={styles.card}>
      {stats.map(({ value, label }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={styles.stat}
        >
          <AppText variant="figure">{value}</AppText>
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap' },
  stat: { flexGrow: 1 },
});
