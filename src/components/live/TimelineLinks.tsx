import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/common/useFormatter';
import { formatCatchTitle } from '../../i18n/formats/catchFormats';
import { joinParts } from '../../i18n/formats/joinParts';
import type { LiveSession } from '../../lib/session/liveSessions';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';

/** Links to the screens where a running session's bites and catches are corrected. */
export function TimelineLinks({ liveSession }: { liveSession: LiveSession }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { summary, lastCatch } = liveSession;

  return (
    <ListCard>
      <ListRow
        icon="list-outline"
        title={t('sessionDetail.timeline.heading')}
        value={t('common.biteCount', { count: summary.biteCount })}
        hasChevron
        onPress={() => router.navigate(`/session/${summary.id}`)}
      />
      {lastCatch && (
        <ListRow
          icon="fish-outline"
          title={formatCatchTitle(lastCatch, formatter)}
          subtitle={joinParts(
            t('live.lastCatch'),
            formatter.formatTime(lastCatch.at, lastCatch.utcOffsetMinutes),
          )}
          hasChevron
          onPress={() => router.navigate(`/catch/${lastCatch.id}`)}
        />
      )}
    </ListCard>
  );
}
