import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants/theme';
import type { RodActivity, TimeSpan } from '../../domain/session/rodActivity';
import { useFormatter } from '../../hooks/common/useFormatter';
import { joinParts } from '../../i18n/formats/joinParts';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { RodTrack } from './RodTrack';

interface RodActivityRowProps {
  activity: RodActivity;
  sessionSpan: TimeSpan;
  onPress: () => void;
}

export function RodActivityRow({
  activity,
  sessionSpan,
  onPress,
}: RodActivityRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatSetup } = useFormatter();
  const { rod, casts, catches } = activity;
  const spokenSummary = joinParts(
    rod.name,
    formatSetup(rod),
    t('sessionDetail.rods.castCount', { count: casts.length }),
    t('common.fishCount', { count: catches.length }),
  );

  return (
    <AppPressable aria-label={spokenSummary} onPress={() => onPress()} style={styles.row}>
      <View style={styles.labels}>
        <AppText variant="control" numberOfLines={1} style={styles.name}>
          {rod.name}
        </AppText>
        <AppText variant="caption" align="right" numberOfLines={1} style={styles.setup}>
          {formatSetup(rod)}
        </AppText>
        <Icon name="chevron-forward" size={sizes.iconSmall} color={colors.textMuted} />
      </View>
      <RodTrack activity={activity} sessionSpan={sessionSpan} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: spacing.xxs, minHeight: sizes.touchTarget },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { maxWidth: '40%' },
  setup: { flex: 1, marginLeft: spacing.sm },
});
