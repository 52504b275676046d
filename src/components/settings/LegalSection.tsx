import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';

export function LegalSection(): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader label={t('legal.title')} />
      <ListCard>
        <ListRow
          icon="document-text-outline"
          title={t('legal.termsTitle')}
          hasChevron
          onPress={() => router.navigate('/legal/terms')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('legal.privacyTitle')}
          hasChevron
          onPress={() => router.navigate('/legal/privacy')}
        />
      </ListCard>
    </>
  );
}
