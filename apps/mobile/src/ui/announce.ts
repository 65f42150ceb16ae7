import { AccessibilityInfo, Platform } from 'react-native';

/** VoiceOver has no live regions. Elsewhere `aria-live` on the text itself does this. */
export function announce(message: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}
