import * as Haptics from 'expo-haptics';

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(console.warn);
}
