import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalDocument } from '../../src/components/legal/LegalDocument';

const SECTION_KEYS = [
  'stored',
  'signIn',
  'location',
  'weather',
  'photos',
  'payments',
  'deletion',
] as const;

export default function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <LegalDocument
      title={t('legal.privacyTitle')}
      summary={t('legal.privacy.summary')}
      sections={SECTION_KEYS.map((key) => t(`legal.privacy.${key}`, { returnObjects: true }))}
    />
  );
}
