import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function lightTap(): void {
  // A phone that cannot vibrate has still copied or saved.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
