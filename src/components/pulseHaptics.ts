import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

/** This effect exists on every supported Android version and needs no permission. */
export function pulseHaptics(): void {
  void performAndroidHapticsAsync(AndroidHaptics.Context_Click);
}
