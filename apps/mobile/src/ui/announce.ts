import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** VoiceOver has no live regions. Elsewhere `aria-live` on the text itself does this. */
export function announce(message: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

/** Announces each change of a status, but not the one that it starts with. Null is silent. */
export function useAnnouncedChange(status: string | null): void {
  const previous = useRef(status);
  useEffect(() => {
    if (status !== null && status !== previous.current) announce(status);
    previous.current = status;
  }, [status]);
}
