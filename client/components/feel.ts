import * as Haptics from 'expo-haptics';

/** What the hand feels. A phone without a haptic engine just ignores it. */
export const feel = {
  tap: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  notch: () => void Haptics.selectionAsync(),
  right: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  wrong: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};
