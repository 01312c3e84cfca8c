const PATTERNS = { tick: [40], success: [40, 100, 40], warning: [120] };

export function buzz(pattern: keyof typeof PATTERNS): void {
  // A browser logs an error for each vibration on a page that has not been touched.
  if ('vibrate' in navigator && navigator.userActivation?.hasBeenActive) navigator.vibrate(PATTERNS[pattern]);
}
