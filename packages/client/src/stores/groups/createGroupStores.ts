import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { NoteStores } from '../notes';

export type GroupStores = object;

export function createGroupStores(_workspace: WorkspaceCore & NoteStores): GroupStores {
  return {};
}
