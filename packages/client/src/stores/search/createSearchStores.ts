import { reaction } from 'mobx';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { GroupStores } from '../groups';
import { GroupNoteIndex } from './GroupNoteIndex';
import { NoteIndex } from './NoteIndex';
import { NoteSearch } from './NoteSearch';
import { PassageStore } from './PassageStore';
import { Slicer } from './Slicer';

export interface SearchStores {
  noteIndex: NoteIndex;
  search: NoteSearch;
  passages: PassageStore;
}

export function createSearchStores(workspace: WorkspaceCore & GroupStores): SearchStores {
  const { replica, community, ports, onClose } = workspace;
  const slicer = new Slicer(ports.clock);
  const noteIndex = new NoteIndex(workspace, slicer);
  const groupNotes = new GroupNoteIndex(slicer);
  const search = new NoteSearch(workspace, noteIndex, slicer);
  onClose(
    reaction(
      () => community.groupNotes,
      (notes) => groupNotes.replace(notes),
      { fireImmediately: true },
    ),
  );
  onClose(() => slicer.close());
  return { noteIndex, search, passages: new PassageStore(replica, noteIndex, groupNotes) };
}
