import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionSummary } from '../../domain/session/sessionSummary';
import { SectionHeader } from '../common/SectionHeader';
import { SessionCard } from '../session/SessionCard';

interface LastSessionSectionProps {
  summary: SessionSummary;
  isFeatured: boolean;
}

export function LastSessionSection({ summary, isFeatured }: LastSessionSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader
        label={t('home.lastSession')}
        action={{ label: t('tabs.history'), onPress: () => router.navigate('/history') }}
      />
      <SessionCard summary={summary} isFeatured={isFeatured} />
    </>
  );
}
