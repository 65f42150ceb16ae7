import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { PhotoStore } from '../photos';
import { TemplateStore } from '../templates';
import { HistoryStore } from './HistoryStore';
import { NoteStore } from './NoteStore';
import { Trash } from './Trash';

export interface NoteStores {
  notes: NoteStore;
  trash: Trash;
  history: HistoryStore;
  templates: TemplateStore;
}

export function createNoteStores(workspace: WorkspaceCore & { photos: PhotoStore }): NoteStores {
  const history = new HistoryStore(workspace);
  const trash = new Trash(workspace, history);
  const templates = new TemplateStore(workspace);
  return { notes: new NoteStore(workspace, history, trash, templates), trash, history, templates };
}
