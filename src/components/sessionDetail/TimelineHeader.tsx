import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import type { SessionDetail } from '../../domain/session/sessionDetail';
import { useOpenCatchForm } from '../../hooks/catches/useOpenCatchForm';
import { useIsSessionEditable } from '../../hooks/session/useSessionDetail';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { TextButton } from '../common/TextButton';
import { BiteSheet } from './BiteSheet';

/** The timeline's heading, its Add buttons and its empty state. */
export function TimelineHeader({ detail }: { detail: SessionDetail }): ReactElement {
  const { t } = useTranslation();
  const openCatchForm = useOpenCatchForm();
  const { session, rods, bites, catches } = detail;
  const isEditable = useIsSessionEditable(session);
  const [isBiteSheetOpen, setIsBiteSheetOpen] = useState(false);
  const [firstRod] = rods;
  const emptyState = session.state === 'running' ? 'waiting' : 'blank';

  return (
    <View>
      <View style={styles.row}>
        <AppText role="heading" variant="heading" style={styles.heading}>
          {t('sessionDetail.timeline.heading')}
        </AppText>
        {isEditable && firstRod && (
          <View style={styles.row}>
            <TextButton
              label={t('sessionDetail.timeline.addBite')}
              onPress={() => setIsBiteSheetOpen(true)}
            />
            <TextButton
              label={t('sessionDetail.timeline.addCatch')}
              onPress={() => openCatchForm({ type: 'session', id: session.id })}
            />
          </View>
        )}
      </View>
      {bites.length === 0 && catches.length === 0 && (
        <Notice
          icon="fish-outline"
          title={t(`sessionDetail.timeline.${emptyState}Title`)}
          message={t(`sessionDetail.timeline.${emptyState}Message`)}
        />
      )}
      {isBiteSheetOpen && firstRod && (
        <BiteSheet
          detail={detail}
          bite={null}
          initialRodId={firstRod.id}
          onClose={() => setIsBiteSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.lg,
    minHeight: sizes.touchTarget,
  },
  heading: { flexGrow: 1 },
});
