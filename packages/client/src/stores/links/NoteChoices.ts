import type { Note } from '@notebook/model';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { SearchStores } from '../search/createSearchStores';
import { foldForSearch } from '../search/matching/query';
import { NoteFinder } from '../search/NoteFinder';

/** Finds a note to link to or look at, among all but the open one. */
export class NoteChoices extends NoteFinder<Note> {
  constructor(stores: WorkspaceCore & SearchStores, openId: string | undefined) {
    const { noteIndex } = stores;
    super(stores, () =>
      noteIndex.recent.ids.flatMap((id) => (id !== openId && noteIndex.entry(id)?.note) || []),
    );
  }

  /** Observable. Those with the words in their title come first, then the latest. */
  best(count: number): Note[] {
    const { notes, query } = this.found;
    const byTitle: Note[] = [];
    for (const note of query?.terms.length ? notes : []) {
      const title = foldForSearch(note.title);
      if (query!.terms.every((term) => title.includes(term))) byTitle.push(note);
      if (byTitle.length === count) break;
    }
    return [...new Set([...byTitle, ...notes.slice(0, count)])].slice(0, count);
  }
}
