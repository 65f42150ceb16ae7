import type { CommunityStore } from '@notebook/client';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useWorkspace } from '../client';

/** For a screen that shows groups: while it is in front, they are kept fresh without a socket too. */
export function useCommunity(openGroupId?: string): CommunityStore {
  const { community, communityUpdates } = useWorkspace();
  // The id can come from a link, so only a real group's is passed on.
  const groupId = openGroupId && community.find(openGroupId)?.id;
  useFocusEffect(useCallback(() => communityUpdates.watch(groupId), [communityUpdates, groupId]));
  return community;
}
