import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

const HAPTICS = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

/** Plays `selection` on a choice, `success` on a save and `warning` on a deletion. */
export function playHaptic(type: keyof typeof HAPTICS): void {
  void HAPTICS[type]();
}
