import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import type { StoreRequests } from '../../hooks/billing/useBilling';
import { Spinner } from '../common/Spinner';
import { TextButton } from '../common/TextButton';

export function RestoreButton({ requests }: { requests: StoreRequests }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      {requests.runningRequestType === 'restore' && <Spinner />}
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
