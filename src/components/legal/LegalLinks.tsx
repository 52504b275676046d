import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { TextButton } from '../common/TextButton';

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.links}>
      <TextButton
        label={t('legal.termsTitle')}
        color={colors.textSecondary}
        onPress={() => router.navigate('/legal/terms')}
      />
      <TextButton
        label={t('legal.privacyTitle')}
        color={colors.textSecondary}
        onPress={() => router.navigate('/legal/privacy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
    // The touch targets extend into the gaps above and below the row.
    marginVertical: -spacing.sm,
  },
});
