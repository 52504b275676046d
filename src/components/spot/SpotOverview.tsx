import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { formatCoordinates } from '../../domain/spots/coordinates';
import type { SpotSummary } from '../../domain/spots/spotSummary';
import { useAccessGate } from '../../hooks/billing/useEntitlement';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useSpotCatchTotals } from '../../hooks/spots/useSpotStatistics';
import { joinParts } from '../../i18n/formats/joinParts';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

export function SpotOverview({ spot }: { spot: SpotSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatTravelDistance, formatWeight } = useFormatter();
  const { data: totals } = useSpotCatchTotals(spot.id);
  const runWithAccess = useAccessGate();
  const params = { spotId: spot.id };

  const summary = joinParts(
    spot.sessionCount > 0
      ? t('common.sessionCount', { count: spot.sessionCount })
      : t('spots.notFished'),
    totals && t('common.fishCount', { count: totals.catchCount }),
    totals && t('spots.detail.bestWeight', { weight: formatWeight(totals.bestWeightKg) }),
    spot.metresAway !== null &&
      t('spots.distanceAway', { distance: formatTravelDistance(spot.metresAway) }),
  );

  return (
    <View>
      <AppText role="heading" variant="title">
        {spot.name}
      </AppText>
      <AppText variant="caption">{summary}</AppText>
      <AppText variant="caption" color={colors.textMuted} selectable style={styles.coordinates}>
        {formatCoordinates(spot)}
      </AppText>
      <ButtonRow>
        <Button
          label={t('spots.detail.fishHere')}
          onPress={() => runWithAccess(() => router.navigate({ pathname: '/session/new', params }))}
        />
        <Button
          variant="raised"
          label={t('spots.detail.forecast')}
          onPress={() => router.navigate({ pathname: '/forecast', params })}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  coordinates: { marginBottom: spacing.md },
});
