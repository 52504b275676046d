import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import type { StoreRequests } from '../../hooks/useBilling';
import { TextButton } from '../common/TextButton';

export function RestoreButton({ requests }: { requests: StoreRequests }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      {requests.runningRequestType === 'restore' && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
      )}
      <TextButton
        label={t('billing.restore')}
        aria-label={t('billing.restoreLabel')}
        isDisabled={requests.runningRequestType !== null}
        onPress={requests.startRestore}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1, paddingHorizontal: spacing.md } });
