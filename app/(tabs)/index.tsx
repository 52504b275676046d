import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandMark } from '../../src/components/common/BrandMark';
import { EmptyState } from '../../src/components/common/EmptyState';
import { IconButton } from '../../src/components/common/IconButton';
import { QueryView } from '../../src/components/common/QueryView';
import { ScreenContainer } from '../../src/components/common/ScreenContainer';
import { TabHeader } from '../../src/components/common/TabHeader';
import { SessionCard } from '../../src/components/session/SessionCard';
import { useHomeOverview } from '../../src/hooks/useSessions';

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const overviewQuery = useHomeOverview();

  return (
    <ScreenContainer
      edges={['top']}
      header={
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
      }
    >
      <QueryView query={overviewQuery}>
        {({ lastSession }) =>
          lastSession ? (
            <SessionCard summary={lastSession} />
          ) : (
            <EmptyState title={t('home.emptyTitle')} message={t('home.emptyMessage')} />
          )
        }
      </QueryView>
    </ScreenContainer>
  );
}
