import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandMark } from '../common/BrandMark';
import { IconButton } from '../common/IconButton';
import { TabHeader } from '../common/TabHeader';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabHeader
      title={t('common.appName')}
      leading={<BrandMark />}
      actions={
        <IconButton
          icon="settings-outline"
          variant="outline"
          label={t('home.settings')}
          onPress={() => router.navigate('/settings')}
        />
      }
    />
  );
}
