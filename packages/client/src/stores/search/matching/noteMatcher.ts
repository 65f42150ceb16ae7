import { labelCollections, labelIdsOf } from '@notebook/model';
import type { CalendarDate, Label, LabelCollection, Note } from '@notebook/model';
import type { WorkspaceCore } from '../../../workspace/WorkspaceCore';
import type { Slot } from '../stored/Segment';
import { matchesQuery } from './matchesQuery';
import { foldForSearch, type Query } from './query';
import type { Searchable } from './Searchable';

export interface NoteFilters {
  /** A note must have all of them. */
  tagIds: readonly string[];
  speakerId: string | null;
  /** Study dates, both included. */
  from: CalendarDate | null;
  to: CalendarDate | null;
}

export const noFilters: NoteFilters = { tagIds: [], speakerId: null, from: null, to: null };

export interface NoteMatcher {
  matches(entry: Searchable<Note>): boolean;
  /** For a note that is not loaded yet. False only when it surely does not match. */
  mayMatch(slot: Slot): boolean;
}

type Labels = Pick<WorkspaceCore, 'replica' | LabelCollection>;

/** Looks the labels up once, so that judging a note costs only set lookups and a text search. */
export function noteMatcher(query: Query, filters: NoteFilters, labels: Labels): NoteMatcher {
  // A note may still point to a label that was since merged into the wanted one.
  const idsOf = (collection: LabelCollection, isWanted: (label: Label) => boolean) => {
    const wanted = labels.replica.all(collection).filter(({ id }) => {
      const label = labels[collection].resolve(id);
      return label && isWanted(label);
    });
    return new Set(wanted.map(({ id }) => id));
  };
  const tagSets = filters.tagIds.map((id) => idsOf('tags', (tag) => tag.id === id));
  const speakers = filters.speakerId && idsOf('speakers', ({ id }) => id === filters.speakerId);
  const namedBy = new Map(
    query.terms.map((term) => {
      const hasTerm = ({ name }: Label) => foldForSearch(name).includes(term);
      return [term, new Set(labelCollections.flatMap((kind) => [...idsOf(kind, hasTerm)]))];
    }),
  );
  const hasLabelNamed = (term: string, note: Note) => {
    const ids = namedBy.get(term)!;
    return ids.size > 0 && labelCollections.some((kind) => hasAny(labelIdsOf(note, kind), ids));
  };
  const { from, to } = filters;

  return {
    matches(entry) {
      const { studyDate, tagIds, speakerIds } = entry.note;
      if ((from && studyDate < from) || (to && studyDate > to)) return false;
      if (speakers && !hasAny(speakerIds, speakers)) return false;
      for (const tags of tagSets) if (!hasAny(tagIds, tags)) return false;
      return entry.matches(query, hasLabelNamed);
    },
    mayMatch: (slot) =>
      (!speakers || slot.hasAnyLabel(speakers)) &&
      tagSets.every((tags) => slot.hasAnyLabel(tags)) &&
      matchesQuery(query, slot, (term) => slot.hasAnyLabel(namedBy.get(term)!)),
  };
}

function hasAny(ids: readonly string[], wanted: ReadonlySet<string>): boolean {
  return ids.some((id) => wanted.has(id));
}
