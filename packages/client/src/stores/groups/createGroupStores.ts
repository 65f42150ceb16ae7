import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { NoteStores } from '../notes';
import { CommunityCommands } from './CommunityCommands';
import { CommunityStore } from './CommunityStore';
import { LiveUpdates } from './LiveUpdates';
import { PostingStore } from './PostingStore';
import { SharingStore } from './SharingStore';

export interface GroupStores {
  community: CommunityStore;
  communityCommands: CommunityCommands;
  communityUpdates: LiveUpdates;
  sharing: SharingStore;
  posting: PostingStore;
}

export function createGroupStores(workspace: WorkspaceCore & NoteStores): GroupStores {
  const community = new CommunityStore(workspace);
  const communityUpdates = new LiveUpdates(community, workspace.sync.connection);
  if (community.availability === 'ready') workspace.onClose(communityUpdates.start());
  const sharing = new SharingStore(community, workspace);
  return {
    community,
    communityCommands: new CommunityCommands(community, workspace),
    communityUpdates,
    sharing,
    posting: new PostingStore(community, sharing, workspace),
  };
}
