import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, fontFamilies, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { BrandMark } from '../common/BrandMark';

const MARK_SIZE = 84;

export function BrandHero(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.hero}>
      <BrandMark size={MARK_SIZE} />
      <AppText role="heading" variant="countdown">
        {t('common.appName')}
      </AppText>
      <AppText variant="figure" color={colors.textSecondary} style={styles.tagline}>
        {t('auth.tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  tagline: { fontFamily: fontFamilies.medium },
});
