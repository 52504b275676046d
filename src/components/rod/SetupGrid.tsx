import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { RodSetup } from '../../domain/records';
import { useFormatter } from '../../hooks/common/useFormatter';
import { AppText } from '../common/AppText';

/** Lists the fields of `setup` that are filled in, in two columns. */
export function SetupGrid({ setup }: { setup: RodSetup }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const minutes = setup.timerMinutes;
  const cells = [
    { label: t('setup.rodEditor.rig'), value: setup.rig },
    { label: t('setup.rodEditor.hookBait'), value: setup.hookBait },
    { label: t('setup.rodEditor.stickMix'), value: setup.stickMix },
    { label: t('setup.rodEditor.groundbait'), value: setup.groundbait },
    { label: t('setup.distance.label'), value: formatDistance(setup) },
    { label: t('setup.rodEditor.timer'), value: t('formats.minutes', { minutes }) },
  ].filter(({ value }) => value);

  return (
    <View style={styles.grid}>
      {cells.map(({ label, value }) => (
        <View key={label} accessible style={styles.cell}>
          <AppText variant="caption">{label}</AppText>
          <AppText variant="bodyStrong">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { width: '50%', paddingRight: spacing.sm },
});
