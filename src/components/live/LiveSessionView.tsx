import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_ROD_COUNT } from '../../domain/limits';
import type { Rod } from '../../domain/records';
import { useOpenCatchForm } from '../../hooks/catches/useOpenCatchForm';
import { useRodControls } from '../../hooks/session/useRodControls';
import type { LiveSession } from '../../lib/session/liveSessions';
import { AlertPermissionNotice } from '../alerts/AlertPermissionNotice';
import { ExactAlarmNotice } from '../alerts/ExactAlarmNotice';
import { UnsavedCatchNotices } from '../catch/UnsavedCatchNotices';
import { ScreenContainer } from '../common/ScreenContainer';
import { RodCard } from '../rod/RodCard';
import { AddRodButton } from './AddRodButton';
import { BitePanel } from './BitePanel';
import { ChangeSetupSheet } from './ChangeSetupSheet';
import { LiveSessionHeader } from './LiveSessionHeader';
import { SessionConflictCard } from './SessionConflictCard';
import { TimelineLinks } from './TimelineLinks';
import { UndoPanel } from './UndoPanel';

/** Lets the last control scroll clear of the bite panel. */
const PANEL_CLEARANCE = 88;

export function LiveSessionView({ liveSession }: { liveSession: LiveSession }): ReactElement {
  const { sendCommand, recentBite, recentTimerChange, clearResults } = useRodControls();
  const openCatchForm = useOpenCatchForm();
  const [editedRod, setEditedRod] = useState<Rod | null>(null);

  function openCatchEntry(rod: Rod): void {
    clearResults(rod);
    openCatchForm({ type: 'rod', id: rod.id });
  }

  return (
    <>
      <ScreenContainer header={<LiveSessionHeader liveSession={liveSession} />}>
        <SessionConflictCard />
        {liveSession.rods.map((rod) => (
          <RodCard
            key={rod.id}
            rod={rod}
            onCommand={(type) => sendCommand(rod, type)}
            onCatch={() => openCatchEntry(rod)}
            onEdit={() => setEditedRod(rod)}
          />
        ))}
        <UnsavedCatchNotices />
        <AlertPermissionNotice />
        <ExactAlarmNotice />
        <TimelineLinks liveSession={liveSession} />
        {liveSession.rods.length < MAX_ROD_COUNT && <AddRodButton liveSession={liveSession} />}
        <View style={{ height: PANEL_CLEARANCE }} />
      </ScreenContainer>
      {recentBite && !recentTimerChange && (
        <BitePanel
          {...recentBite}
          onReelIn={() => sendCommand(recentBite.rod, 'reelIn')}
          onClose={() => clearResults(recentBite.rod)}
        />
      )}
      {recentTimerChange && (
        <UndoPanel
          {...recentTimerChange}
          onClose={() => clearResults(recentTimerChange.change.previousRod)}
        />
      )}
      {editedRod && (
        <ChangeSetupSheet
          rod={editedRod}
          liveSession={liveSession}
          onClose={() => setEditedRod(null)}
        />
      )}
    </>
  );
}
