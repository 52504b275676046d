import { Platform } from 'react-native';
import { type ExactAlarms, UNRESTRICTED_EXACT_ALARMS } from '../services/exactAlarms';
import { getRodTimersModule } from './rodTimersModule';

export function createPhoneExactAlarms(): ExactAlarms {
  if (Platform.OS === 'ios') return UNRESTRICTED_EXACT_ALARMS;

  const nativeModule = getRodTimersModule();
  return {
    isAllowed: () => nativeModule.canScheduleExactAlarms(),
    openSettings: () => nativeModule.openExactAlarmSettings(),
  };
}
