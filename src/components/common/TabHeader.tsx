import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';

interface TabHeaderProps {
  title: string;
  leading?: ReactNode;
  actions?: ReactNode;
}

/** The large title of a tab screen. */
export function TabHeader({ title, leading, actions }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {leading}
      <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget + 2 * spacing.md,
    paddingHorizontal: spacing.lg,
  },
  title: { flex: 1 },
});
