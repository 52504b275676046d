import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalTextView } from '../../src/components/legal/LegalTextView';

const SECTION_KEYS = ['account', 'trial', 'renewal', 'expiry', 'content', 'limits'] as const;

export default function TermsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <LegalTextView
      title={t('legal.termsTitle')}
      summary={t('legal.terms.summary')}
      sections={SECTION_KEYS.map((key) => t(`legal.terms.${key}`, { returnObjects: true }))}
    />
  );
}
