import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { BrandMark } from '../common/BrandMark';

export function AppVersion(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      <BrandMark />
      <AppText variant="caption">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
});
