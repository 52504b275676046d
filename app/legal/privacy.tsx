import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalTextView } from '../../src/components/legal/LegalTextView';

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
    <LegalTextView
      title={t('legal.privacyTitle')}
      summary={t('legal.privacy.summary')}
      sections={SECTION_KEYS.map((key) => t(`legal.privacy.${key}`, { returnObjects: true }))}
    />
  );
}
