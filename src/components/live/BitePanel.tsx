import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useLogMutation } from '../../hooks/log/useLogMutation';
import type { RecentBite } from '../../hooks/session/useRodControls';
import { joinParts } from '../../i18n/formats/joinParts';
import { deleteBite, updateBite } from '../../lib/catches/biteChanges';
import { Button } from '../common/Button';
import { BottomPanel } from './BottomPanel';

interface BitePanelProps extends RecentBite {
  onReelIn: () => void;
  onClose: () => void;
}

export function BitePanel({ rod, bite, onReelIn, onClose }: BitePanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const undoMutation = useLogMutation(deleteBite);
  const updateMutation = useLogMutation(updateBite);

  function saveOutcome(outcome: 'missed' | 'lost'): void {
    updateMutation.mutate({ biteId: bite.id, changes: { outcome } }, { onSuccess: onClose });
  }

  const actions = [
    { label: t('live.missed'), onPress: (): void => saveOutcome('missed') },
    { label: t('live.lost'), onPress: (): void => saveOutcome('lost') },
    { label: t('live.reelIn'), onPress: onReelIn },
  ];

  return (
    <BottomPanel
      rodColour={rod.colour}
      message={joinParts(t('live.biteSaved', { rodName: rod.name }), formatTime(bite.at))}
      isBusy={undoMutation.isPending}
      onUndo={() => undoMutation.mutate(bite.id, { onSuccess: onClose })}
      onClose={onClose}
    >
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button
            key={action.label}
            {...action}
            variant="outline"
            isCompact
            style={styles.button}
          />
        ))}
      </View>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  button: { flexGrow: 1, minHeight: sizes.control, paddingHorizontal: spacing.sm },
});
