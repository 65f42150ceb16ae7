import type { WorkspaceCore } from '../../workspace/WorkspaceCore';

export type NoteStores = object;

export function createNoteStores(_workspace: WorkspaceCore): NoteStores {
  return {};
}
