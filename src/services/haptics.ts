import * as Haptics from 'expo-haptics';

// A device without a vibrator rejects these calls, which is no reason to fail a tap.
const play = (effect: Promise<void>) => void effect.catch(() => undefined);

export const haptics = {
  tap: () => play(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  success: () => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  failure: () => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
