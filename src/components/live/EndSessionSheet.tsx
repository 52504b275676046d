import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/theme';
import { shouldAskForEndTime } from '../../domain/session/sessionEnd';
import { useLogMutation } from '../../hooks/log/useLogMutation';
import { endSession } from '../../lib/session/endSession';
import type { LiveSession } from '../../lib/session/liveSessions';
import { useServices } from '../../services/ServicesContext';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { SectionHeader } from '../common/SectionHeader';
import { StarRatingInput } from '../common/StarRatingInput';
import { EndTimeSelector } from './EndTimeSelector';

interface EndSessionSheetProps {
  liveSession: LiveSession;
  /** Also called after the session has ended, before `onEnded`. */
  onClose: () => void;
  onEnded?: () => void;
}

export function EndSessionSheet({
  liveSession: { session, lastActionAt },
  onClose,
  onEnded,
}: EndSessionSheetProps): ReactElement {
  const { t } = useTranslation();
  const endMutation = useLogMutation(endSession);
  const { getCurrentTime } = useServices();
  const [openedAt] = useState(getCurrentTime);
  const [rating, setRating] = useState(session.rating);
  const [endedAt, setEndedAt] = useState(
    shouldAskForEndTime(lastActionAt, openedAt) ? lastActionAt : undefined,
  );

  function handleEnded(): void {
    onClose();
    onEnded?.();
  }

  function submitEnd(): void {
    endMutation.mutate({ sessionId: session.id, rating, endedAt }, { onSuccess: handleEnded });
  }

  return (
    <BottomSheet
      title={t('live.end.title')}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label={t('live.end.cancel')} variant="raised" onPress={onClose} />
          <Button
            label={t('live.end.confirm')}
            isBusy={endMutation.isPending}
            onPress={submitEnd}
          />
        </ButtonRow>
      }
    >
      {endedAt === undefined ? (
        <AppText color={colors.textSecondary}>{t('live.end.message')}</AppText>
      ) : (
        <EndTimeSelector
          lastActionAt={lastActionAt}
          now={openedAt}
          value={endedAt}
          onChange={setEndedAt}
        />
      )}
      <SectionHeader label={t('live.end.rating')} />
      <StarRatingInput label={t('live.end.rating')} rating={rating} onChange={setRating} />
    </BottomSheet>
  );
}
