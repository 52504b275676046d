import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';

interface RankedBarProps {
  label: string;
  value: string;
  /** `value` with its unit, for screen readers. */
  spokenValue: string;
  caption: string;
  progress: number;
  color: string;
}

export function RankedBar({
  label,
  value,
  spokenValue,
  caption,
  progress,
  color,
}: RankedBarProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={[label, spokenValue, caption].join(', ')}
      style={styles.row}
    >
      <View style={styles.titleLine}>
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="bodyStrong" isTabular>
          {value}
        </AppText>
      </View>
      <ProgressBar progress={progress} color={color} />
      <AppText variant="caption">{caption}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  titleLine: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  label: { flex: 1 },
});
