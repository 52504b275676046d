import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { Rod } from '../../domain/records';
import { useTimerStatus } from '../../hooks/session/useTimerStatus';
import { AppText } from '../common/AppText';
import { RodDot } from '../common/RodDot';
import { RodCountdown } from './RodCountdown';
import { RodProgress } from './RodProgress';

/** A rod on one line, laid out like its row on the lock screen. */
export function RodTimerRow({ rod }: { rod: Rod }): ReactElement {
  const { t } = useTranslation();
  const status = useTimerStatus(rod);

  return (
    <View accessible style={styles.row}>
      <RodDot color={rod.colour} />
      <AppText variant="control" numberOfLines={1} style={styles.name}>
        {rod.name}
      </AppText>
      <View style={styles.status}>
        {status === 'running' ? (
          <RodProgress rod={rod} />
        ) : (
          <AppText variant="caption">{t(`widgets.status.${status}`)}</AppText>
        )}
      </View>
      <View style={styles.time}>
        <RodCountdown rod={rod} variant="heading" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { width: '24%' },
  status: { flex: 1 },
  time: { alignItems: 'flex-end', minWidth: '26%' },
});
