import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatter } from '../../hooks/common/useFormatter';
import type { CatchDetail } from '../../lib/catches/findCatchDetail';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { RodDot } from '../common/RodDot';
import { SectionHeader } from '../common/SectionHeader';
import { SetupGrid } from '../rod/SetupGrid';

/** The rod and its setup as they were cast, whatever was changed later. */
export function CatchSetupCard({ detail }: { detail: CatchDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { catchRecord, rod, cast } = detail;
  const duration = cast && formatDuration(catchRecord.at - cast.startedAt);

  return (
    <Card>
      <SectionHeader
        label={t('catches.setup.heading')}
        value={duration ? t('sessionDetail.timeline.afterCast', { duration }) : undefined}
      />
      {rod && (
        <View style={styles.rod}>
          <RodDot color={rod.colour} />
          <AppText variant="heading" style={styles.rodName}>
            {rod.name}
          </AppText>
        </View>
      )}
      {cast ? (
        <SetupGrid setup={cast} />
      ) : (
        <AppText variant="caption">{t('catches.setup.noCast')}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  rod: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rodName: { flex: 1 },
});
