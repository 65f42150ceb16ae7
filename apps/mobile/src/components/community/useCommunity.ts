import type { CommunityStore } from '@notebook/client';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useWorkspace } from '../client';

/** For a screen that shows groups: while it is in front, they are kept fresh without a socket too. */
export function useCommunity(): CommunityStore {
  const { community, communityUpdates } = useWorkspace();
  useFocusEffect(useCallback(() => communityUpdates.watch(), [communityUpdates]));
  return community;
}
