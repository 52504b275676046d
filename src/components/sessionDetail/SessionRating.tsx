import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import type { Session } from '../../domain/records';
import { useLogMutation } from '../../hooks/log/useLogMutation';
import { useIsSessionEditable } from '../../hooks/session/useSessionDetail';
import { updateSession } from '../../lib/session/sessionChanges';
import { useServices } from '../../services/ServicesContext';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { BottomSheet } from '../common/BottomSheet';
import { StarRating } from '../common/StarRating';
import { StarRatingInput } from '../common/StarRatingInput';

/** The stars are too small to press singly, so together they open a sheet with large ones. */
export function SessionRating({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const isEditable = useIsSessionEditable(session);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const updateMutation = useLogMutation(updateSession);
  const stars = <StarRating rating={session.rating} size={sizes.icon} />;
  if (!isEditable) return stars;

  function saveRating(rating: number): void {
    playHaptic('selection');
    updateMutation.mutate(
      { sessionId: session.id, changes: { rating } },
      { onSuccess: () => setIsSheetOpen(false) },
    );
  }

  return (
    <>
      <AppPressable
        aria-label={
          session.rating === null
            ? t('sessionDetail.rating.add')
            : t('sessionDetail.rating.change', { rating: session.rating })
        }
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        {stars}
      </AppPressable>
      {isSheetOpen && (
        <BottomSheet title={t('sessionDetail.rating.title')} onClose={() => setIsSheetOpen(false)}>
          <View style={styles.sheetBody}>
            <StarRatingInput
              label={t('sessionDetail.rating.title')}
              rating={session.rating}
              onChange={saveRating}
            />
            <AppText variant="caption" align="center">
              {t('sessionDetail.rating.message')}
            </AppText>
          </View>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', minHeight: sizes.touchTarget },
  sheetBody: { alignItems: 'center', gap: spacing.md, padding: spacing.lg },
});
