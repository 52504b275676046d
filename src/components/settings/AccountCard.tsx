import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import { useAccountContext } from '../../hooks/account/useAccount';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DepthContours } from '../common/DepthContours';
import { Icon } from '../common/Icon';

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccountContext().user;
  return (
    <Card accessible style={styles.card}>
      <DepthContours />
      <View style={styles.avatar}>
        <Icon name="person-outline" size={sizes.iconLarge} color={colors.accent} />
      </View>
      <View style={styles.text}>
        <AppText variant="caption">{t('settings.signedInAs')}</AppText>
        <AppText variant="bodyStrong">{email}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1 },
});
