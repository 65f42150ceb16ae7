import type { GroupStore } from '@notebook/client';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** For an observer that lists a group's prayer requests. */
export function usePrayersSeen({ prayers }: GroupStore): void {
  const hasNew = prayers.unreadCount > 0;
  useFocusEffect(useCallback(() => void (hasNew && prayers.markRead()), [prayers, hasNew]));
}
