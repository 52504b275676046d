import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLogMutation } from '../../hooks/log/useLogMutation';
import type { RecentTimerChange } from '../../hooks/session/useRodControls';
import { undoTimerChange } from '../../lib/session/undoTimerChange';
import { BottomPanel } from './BottomPanel';

interface UndoPanelProps extends RecentTimerChange {
  onClose: () => void;
}

export function UndoPanel({ type, change, onClose }: UndoPanelProps): ReactElement {
  const { t } = useTranslation();
  const undoMutation = useLogMutation(undoTimerChange);
  const rod = change.previousRod;

  return (
    <BottomPanel
      rodColour={rod.colour}
      message={t(`live.timerChanged.${type}`, { rodName: rod.name })}
      isBusy={undoMutation.isPending}
      onUndo={() => undoMutation.mutate(change, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
