import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { NoteStores } from '../notes';
import { CommunityCommands } from './CommunityCommands';
import { CommunityStore } from './CommunityStore';

export interface GroupStores {
  community: CommunityStore;
  communityCommands: CommunityCommands;
}

export function createGroupStores(workspace: WorkspaceCore & NoteStores): GroupStores {
  const community = new CommunityStore(workspace);
  workspace.onClose(() => community.close());
  return { community, communityCommands: new CommunityCommands(community, workspace) };
}
