import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import alarmSound from '../../assets/sounds/bite_alarm.wav';

export function createAlarmPlayer(): () => Promise<void> {
  const player = createAudioPlayer(alarmSound);
  return async () => {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    await player.seekTo(0);
    player.play();
  };
}
