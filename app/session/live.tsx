import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../src/components/common/EmptyState';
import { QueryView } from '../../src/components/common/QueryView';
import { ScreenContainer } from '../../src/components/common/ScreenContainer';
import { ScreenHeader } from '../../src/components/common/ScreenHeader';
import { LiveSessionView } from '../../src/components/live/LiveSessionView';
import { useLiveSessions } from '../../src/hooks/session/useSessions';

export default function LiveSessionScreen(): ReactElement {
  const { t } = useTranslation();
  const { sessionId } = useLocalSearchParams<{ sessionId?: string }>();
  const sessionsQuery = useLiveSessions();
  const liveSessions = sessionsQuery.data ?? [];
  const liveSession =
    liveSessions.find(({ session }) => session.id === sessionId) ?? liveSessions[0];

  if (liveSession)
    return <LiveSessionView key={liveSession.session.id} liveSession={liveSession} />;

  return (
    <ScreenContainer header={<ScreenHeader navigation="collapse" title={t('live.title')} />}>
      <QueryView query={sessionsQuery}>
        {() => (
          <EmptyState
            icon="timer-outline"
            title={t('live.emptyTitle')}
            message={t('live.emptyMessage')}
            action={{ label: t('errors.goHome'), onPress: () => router.dismissTo('/') }}
          />
        )}
      </QueryView>
    </ScreenContainer>
  );
}
