import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { spacing } from '../../constants/theme';
import type { SessionSummary } from '../../domain/session/sessionSummary';
import { SessionCard } from '../session/SessionCard';
import { SwipeAction } from './SwipeAction';

interface SwipeableSessionCardProps {
  summary: SessionSummary;
  /** The actions close when this changes to false. */
  isOpen: boolean;
  onOpen: () => void;
  onClose: () => void;
  onClone: () => void;
  onDelete: () => void;
}

/** A swipe to the left reveals Clone and Delete. Session Detail has a button for each. */
export function SwipeableSessionCard({
  summary,
  isOpen,
  onOpen,
  onClose,
  onClone,
  onDelete,
}: SwipeableSessionCardProps): ReactElement {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    if (!isOpen) return;
    const swipeable = swipeableRef.current;
    return () => swipeable?.close();
  }, [isOpen]);

  function runAction(action: () => void): void {
    onClose();
    action();
  }

  function renderActions(): ReactElement {
    return (
      <View aria-hidden={!isOpen} style={styles.actions}>
        <SwipeAction
          label={t('history.clone')}
          icon="copy-outline"
          tone="accent"
          onPress={() => runAction(onClone)}
        />
        <SwipeAction
          label={t('common.delete')}
          icon="trash-outline"
          tone="error"
          onPress={() => runAction(onDelete)}
        />
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={summary.endedAt !== null}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableWillOpen={onOpen}
      onSwipeableWillClose={onClose}
      containerStyle={styles.row}
      childrenContainerStyle={styles.card}
    >
      <SessionCard summary={summary} />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm },
  card: { paddingHorizontal: spacing.lg },
  actions: { flexDirection: 'row', gap: spacing.sm, paddingRight: spacing.lg },
});
