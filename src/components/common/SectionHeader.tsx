import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, typography } from '../../constants/theme';
import { AppText } from './AppText';
import { type LabelledAction, TextButton } from './TextButton';

interface SectionHeaderProps {
  label: string;
  /** Secondary text at the end of the line, such as a total. */
  value?: string;
  action?: LabelledAction;
}

const HEADER_HEIGHT = typography.control.lineHeight;

export function SectionHeader({ label, value, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="label" style={styles.label}>
        {label}
      </AppText>
      {value ? (
        <AppText variant="caption" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {action && <TextButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: HEADER_HEIGHT },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
  // The touch target overflows the line, so headers with and without an action are equally high.
  action: {
    flexShrink: 1,
    alignItems: 'flex-end',
    marginVertical: (HEADER_HEIGHT - sizes.touchTarget) / 2,
  },
});
