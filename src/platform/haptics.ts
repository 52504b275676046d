import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { HapticType } from '../services/device';
import { reportError } from './reportError';

const HAPTIC_EFFECTS: Record<HapticType, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function playHaptic(type: HapticType): void {
  HAPTIC_EFFECTS[type]().catch(reportError);
}
