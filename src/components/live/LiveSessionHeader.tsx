import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/common/useFormatter';
import { formatCatchTotals } from '../../i18n/formats/catchFormats';
import { PART_SEPARATOR } from '../../i18n/formats/joinParts';
import type { LiveSession } from '../../lib/session/liveSessions';
import { Button } from '../common/Button';
import { ScreenHeader } from '../common/ScreenHeader';
import { EndSessionSheet } from './EndSessionSheet';
import { SessionClock } from './SessionClock';

export function LiveSessionHeader({ liveSession }: { liveSession: LiveSession }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isEnding, setIsEnding] = useState(false);
  const { summary } = liveSession;
  const catchTotals = formatCatchTotals(summary, formatter);

  return (
    <>
      <ScreenHeader
        navigation="collapse"
        title={formatter.formatSpotLabel(summary)}
        subtitle={
          <>
            <SessionClock startedAt={summary.startedAt} />
            {catchTotals !== null && PART_SEPARATOR + catchTotals}
          </>
        }
        actions={
          <Button
            label={t('live.end.action')}
            variant="raised"
            isCompact
            onPress={() => setIsEnding(true)}
          />
        }
      />
      {isEnding && (
        <EndSessionSheet
          liveSession={liveSession}
          onClose={() => setIsEnding(false)}
          onEnded={() => router.replace(`/session/${summary.id}`)}
        />
      )}
    </>
  );
}
