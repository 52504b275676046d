import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { Rod } from '../../domain/records';
import { Button } from '../common/Button';

interface RodActionButtonsProps {
  rod: Rod;
  isExpired: boolean;
  onCommand: (type: 'recast' | 'bite') => void;
  onCatch: () => void;
}

export function RodActionButtons({
  rod,
  isExpired,
  onCommand,
  onCatch,
}: RodActionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const rodName = rod.name;

  return (
    <View style={styles.row}>
      <Button
        label={t('live.recast')}
        aria-label={t('live.commandLabels.recast', { rodName })}
        icon="refresh"
        variant="raised"
        fillColor={isExpired ? rod.colour : undefined}
        style={styles.button}
        onPress={() => onCommand('recast')}
      />
      <Button
        label={t('live.bite')}
        aria-label={t('live.commandLabels.bite', { rodName })}
        icon="flash"
        variant="raised"
        style={styles.button}
        onPress={() => onCommand('bite')}
      />
      <Button
        label={t('live.catch')}
        aria-label={t('live.commandLabels.catch', { rodName })}
        icon="fish"
        variant="tinted"
        style={styles.button}
        onPress={onCatch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '27%', paddingHorizontal: spacing.xs },
});
