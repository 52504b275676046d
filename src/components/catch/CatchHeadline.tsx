import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatter } from '../../hooks/common/useFormatter';
import { joinParts } from '../../i18n/formats/joinParts';
import type { CatchDetail } from '../../lib/catches/findCatchDetail';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';

export function CatchHeadline({ detail }: { detail: CatchDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatLength, formatSpecies, formatTime, formatWeight } = useFormatter();
  const { species, weightKg, lengthCm, at, utcOffsetMinutes } = detail.catchRecord;

  return (
    <>
      <View style={styles.weightRow}>
        <AppText variant="countdown">{formatWeight(weightKg)}</AppText>
        {detail.isPersonalBest && (
          <Badge tone="accent" icon="trophy" label={t('catches.personalBest')} />
        )}
      </View>
      <AppText role="heading" variant="figure">
        {joinParts(formatSpecies(species), lengthCm !== null && formatLength(lengthCm))}
      </AppText>
      <AppText variant="caption" style={styles.time}>
        {joinParts(
          formatDate(at, 'dayWithYear', utcOffsetMinutes),
          formatTime(at, utcOffsetMinutes),
        )}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  weightRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  time: { marginTop: spacing.xs },
});
