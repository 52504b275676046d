import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useLiveSessions } from '../../hooks/session/useSessions';
import type { LiveSession } from '../../lib/session/liveSessions';
import { Button } from '../common/Button';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { EndSessionSheet } from './EndSessionSheet';

/** Asks which session to end after two offline devices have each started one. */
export function SessionConflictCard(): ReactElement | null {
  const { t } = useTranslation();
  const { data: liveSessions = [] } = useLiveSessions();
  if (liveSessions.length < 2) return null;

  return (
    <ListCard>
      <ListRow
        icon="git-compare-outline"
        title={t('live.conflict.title')}
        subtitle={t('live.conflict.message')}
      />
      {liveSessions.map((liveSession) => (
        <RunningSessionRow key={liveSession.session.id} liveSession={liveSession} />
      ))}
    </ListCard>
  );
}

function RunningSessionRow({ liveSession }: { liveSession: LiveSession }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatSpotLabel } = useFormatter();
  const [isEnding, setIsEnding] = useState(false);
  const { summary } = liveSession;
  const spotName = formatSpotLabel(summary);
  const time = formatDate(summary.startedAt, 'dayTime', summary.utcOffsetMinutes);

  return (
    <>
      <ListRow
        title={spotName}
        subtitle={t('live.conflict.started', { time })}
        trailing={
          <Button
            label={t('live.conflict.end')}
            aria-label={t('live.conflict.endLabel', { spotName, time })}
            variant="tinted"
            isCompact
            onPress={() => setIsEnding(true)}
          />
        }
      />
      {isEnding && <EndSessionSheet liveSession={liveSession} onClose={() => setIsEnding(false)} />}
    </>
  );
}
