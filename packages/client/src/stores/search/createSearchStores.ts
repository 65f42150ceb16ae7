import { reaction } from 'mobx';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { GroupStores } from '../groups';
import { GroupNoteIndex } from './GroupNoteIndex';
import { NoteIndex } from './NoteIndex';
import { NoteSearch } from './NoteSearch';
import { PassageStore } from './PassageStore';
import { Searchables } from './Searchables';
import { Slicer } from './Slicer';

export interface SearchStores {
  noteIndex: NoteIndex;
  search: NoteSearch;
  passages: PassageStore;
  /** These two are for a `NoteFinder`. */
  slicer: Slicer;
  searchables: Searchables;
}

export function createSearchStores(workspace: WorkspaceCore & GroupStores): SearchStores {
  const { replica, community, ports, onClose } = workspace;
  const slicer = new Slicer(ports.clock);
  const searchables = new Searchables();
  const noteIndex = new NoteIndex(workspace, slicer, searchables);
  const groupNotes = new GroupNoteIndex(slicer, searchables, replica.bulk);
  const search = new NoteSearch(workspace, noteIndex, slicer);
  onClose(
    reaction(
      () => community.groupNotes,
      (notes) => groupNotes.replace(notes),
      { fireImmediately: true },
    ),
  );
  onClose(() => slicer.close());
  const passages = new PassageStore(replica, noteIndex, groupNotes);
  return { noteIndex, search, passages, slicer, searchables };
}
