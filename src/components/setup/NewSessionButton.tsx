import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccessGate } from '../../hooks/useEntitlement';
import { Button } from '../common/Button';

export function NewSessionButton(): ReactElement {
  const { t } = useTranslation();
  const runWithAccess = useAccessGate();

  return (
    <Button
      label={t('setup.actions.newSession')}
      icon="add"
      onPress={() => runWithAccess(() => router.navigate('/session/new'))}
    />
  );
}
