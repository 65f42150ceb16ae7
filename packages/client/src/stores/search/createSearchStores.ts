import { reaction } from 'mobx';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { GroupStores } from '../groups';
import { Aside } from '../links/Aside';
import { Backlinks } from '../links/Backlinks';
import { GroupNoteIndex } from './indexes/GroupNoteIndex';
import { Landing } from './Landing';
import { NoteSelection } from './list/NoteSelection';
import { NoteIndex } from './indexes/NoteIndex';
import { NoteSearch } from './NoteSearch';
import { PassageStore } from './PassageStore';
import type { Searchables } from './matching/Searchables';

export interface SearchStores {
  noteIndex: NoteIndex;
  search: NoteSearch;
  selection: NoteSelection;
  landing: Landing;
  passages: PassageStore;
  backlinks: Backlinks;
  aside: Aside;
  /** For a `NoteFinder`. */
  searchables: Searchables;
}

export function createSearchStores(workspace: WorkspaceCore & GroupStores): SearchStores {
  const { replica, community, ports, onClose } = workspace;
  const noteIndex = new NoteIndex(workspace);
  const { searchables } = noteIndex;
  const groupNotes = new GroupNoteIndex(ports.scheduler, searchables);
  const search = new NoteSearch(workspace, noteIndex);
  onClose(
    reaction(
      () => community.groupNotes,
      (notes) => groupNotes.replace(notes),
      { fireImmediately: true },
    ),
  );
  onClose(() => groupNotes.replace([]));
  const passages = new PassageStore(replica, noteIndex, groupNotes);
  const selection = new NoteSelection(replica, search);
  return {
    noteIndex,
    search,
    selection,
    landing: new Landing(workspace.preferences),
    passages,
    backlinks: new Backlinks(workspace),
    aside: new Aside(),
    searchables,
  };
}
