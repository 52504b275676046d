import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubscriptionNotice } from '../../src/components/billing/SubscriptionNotice';
import { UnsavedCatchNotices } from '../../src/components/catch/UnsavedCatchNotices';
import { Button } from '../../src/components/common/Button';
import { EmptyState } from '../../src/components/common/EmptyState';
import { LoadingPlaceholder } from '../../src/components/common/LoadingPlaceholder';
import { QueryView } from '../../src/components/common/QueryView';
import { ScreenContainer } from '../../src/components/common/ScreenContainer';
import { ForecastStrip } from '../../src/components/forecast/ForecastStrip';
import { ActiveSessionCard } from '../../src/components/home/ActiveSessionCard';
import { HomeHeader } from '../../src/components/home/HomeHeader';
import { LastSessionSection } from '../../src/components/home/LastSessionSection';
import { SessionConflictCard } from '../../src/components/live/SessionConflictCard';
import { DraftNotice } from '../../src/components/setup/DraftNotice';
import { SessionStartActions } from '../../src/components/setup/SessionStartActions';
import { SyncNotice } from '../../src/components/sync/SyncNotice';
import { useHomeOverview, type HomeOverview } from '../../src/hooks/session/useSessions';
import { useNewSessionAction } from '../../src/hooks/setup/useNewSessionAction';
import { useSetupSources } from '../../src/hooks/setup/useSetupQueries';
import { useIsFirstSyncRunning, useSyncRefresh } from '../../src/hooks/sync/useSync';

export default function HomeScreen(): ReactElement {
  const overviewQuery = useHomeOverview();
  const syncRefresh = useSyncRefresh();

  return (
    <ScreenContainer edges={['top']} header={<HomeHeader />} {...syncRefresh}>
      <SyncNotice />
      <SubscriptionNotice />
      <UnsavedCatchNotices />
      <QueryView query={overviewQuery}>{(overview) => <HomeContent {...overview} />}</QueryView>
    </ScreenContainer>
  );
}

function HomeContent({ liveSessions, lastSession }: HomeOverview): ReactElement {
  if (liveSessions.length === 0 && lastSession === null) return <EmptyHome />;

  return (
    <>
      <SessionConflictCard />
      {liveSessions.map((liveSession) => (
        <ActiveSessionCard key={liveSession.session.id} liveSession={liveSession} />
      ))}
      <SessionStartActions />
      <ForecastStrip />
      {lastSession && (
        <LastSessionSection summary={lastSession} isFeatured={liveSessions.length === 0} />
      )}
    </>
  );
}

function EmptyHome(): ReactElement {
  const { t } = useTranslation();
  const isFirstSyncRunning = useIsFirstSyncRunning();
  const newSessionAction = useNewSessionAction();
  const { data: sources } = useSetupSources();

  return (
    <>
      {isFirstSyncRunning ? (
        <LoadingPlaceholder heights={[176, 88]} />
      ) : (
        <EmptyState title={t('home.emptyTitle')} message={t('home.emptyMessage')} />
      )}
      {sources?.hasDefaultSetup ? (
        <SessionStartActions />
      ) : (
        <>
          <DraftNotice />
          <Button icon="add" {...newSessionAction} />
        </>
      )}
      <ForecastStrip />
    </>
  );
}
