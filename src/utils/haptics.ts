import {
  ImpactFeedbackStyle,
  impactAsync,
  NotificationFeedbackType,
  notificationAsync,
  selectionAsync,
} from 'expo-haptics';

export function playSelectionHaptic(): void {
  void selectionAsync();
}

export function playLongPressHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Medium);
}

export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}
