import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import type { Rod } from '../../domain/records';
import type { TimerStatus } from '../../domain/session/timer';
import type { TimerCommandType } from '../../domain/session/timerCommands';
import { IconButton } from '../common/IconButton';

interface TimerButtonsProps {
  rod: Rod;
  status: TimerStatus;
  onCommand: (type: TimerCommandType) => void;
}

export function TimerButtons({ rod, status, onCommand }: TimerButtonsProps): ReactElement {
  const { t } = useTranslation();
  const toggleCommand = status === 'running' ? 'pause' : 'start';
  const isIdle = status === 'idle';

  return (
    <>
      <View style={[styles.highlight, isIdle && { backgroundColor: rod.colour }]}>
        <IconButton
          icon={toggleCommand === 'pause' ? 'pause' : 'play'}
          label={t(`live.commandLabels.${toggleCommand}`, { rodName: rod.name })}
          variant={isIdle ? 'plain' : 'outline'}
          color={isIdle ? colors.onAccent : colors.textPrimary}
          size={sizes.control}
          onPress={() => onCommand(toggleCommand)}
        />
      </View>
      <IconButton
        icon="stop"
        label={t('live.commandLabels.stop', { rodName: rod.name })}
        variant="outline"
        size={sizes.control}
        isDisabled={isIdle || status === 'stopped'}
        onPress={() => onCommand('stop')}
      />
    </>
  );
}

const styles = StyleSheet.create({ highlight: { borderRadius: radii.pill } });
