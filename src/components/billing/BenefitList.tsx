import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const BENEFITS = [
  { key: 'timers', icon: 'timer-outline' },
  { key: 'suggestions', icon: 'bulb-outline' },
  { key: 'forecast', icon: 'partly-sunny-outline' },
  { key: 'backup', icon: 'cloud-done-outline' },
] as const;

export function BenefitList(): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.list}>
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} style={styles.row}>
          <Icon name={icon} color={colors.accent} />
          <AppText style={styles.text}>{t(`billing.benefits.${key}`)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, marginBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
