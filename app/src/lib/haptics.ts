import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// A phone that cannot vibrate must not fail the action that the vibration goes with.
function play(effect: Promise<void>): void {
  effect.catch(() => {});
}

export const haptics = {
  tap: (): void => play(impactAsync(ImpactFeedbackStyle.Light)),
  success: (): void => play(notificationAsync(NotificationFeedbackType.Success)),
  failure: (): void => play(notificationAsync(NotificationFeedbackType.Error)),
};
