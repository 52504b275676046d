import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenContainer } from '../../src/components/common/ScreenContainer';
import { ScreenHeader } from '../../src/components/common/ScreenHeader';
import { AccountCard } from '../../src/components/settings/AccountCard';
import { AccountSection } from '../../src/components/settings/AccountSection';
import { AppVersion } from '../../src/components/settings/AppVersion';
import { ExportSection } from '../../src/components/settings/ExportSection';
import { LegalSection } from '../../src/components/settings/LegalSection';
import { PreferencesSection } from '../../src/components/settings/PreferencesSection';
import { PlanSection } from '../../src/components/settings/PlanSection';
import { SyncSection } from '../../src/components/sync/SyncSection';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenContainer header={<ScreenHeader title={t('settings.title')} />}>
      <AccountCard />
      <SyncSection />
      <PreferencesSection />
      <PlanSection />
      <ExportSection />
      <LegalSection />
      <AccountSection />
      <AppVersion />
    </ScreenContainer>
  );
}
