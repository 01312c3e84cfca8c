import * as Haptics from 'expo-haptics';

const PATTERNS = {
  tick: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function buzz(pattern: keyof typeof PATTERNS): void {
  // A device without a vibrator refuses, and nothing depends on it.
  PATTERNS[pattern]().catch(() => undefined);
}
