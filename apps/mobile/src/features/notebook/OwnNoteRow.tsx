import type { Query } from '@notebook/client';
import { referencesOverlap, type Reference } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useDateFormats } from '@/components/dateFormats';
import { NoteRow } from '@/components/NoteRow';

interface OwnNoteRowProps {
  id: string;
  sought: Pick<Query, 'terms' | 'passages'>;
}

/** Observes its own note, so saving one note redraws one row. */
export const OwnNoteRow = observer(function OwnNoteRow({ id, sought }: OwnNoteRowProps): ReactNode {
  const { replica, noteIndex, tags, speakers } = useWorkspace();
  const dates = useDateFormats();
  const note = replica.get('notes', id);
  if (!note) return null;
  const speakerNames = speakers.resolveAll(note.speakerIds).map(({ name }) => name);
  return (
    <NoteRow
      path={`/notes/${id}`}
      title={note.title}
      body={note.body}
      references={soughtFirst(noteIndex.entry(id)?.references ?? [], sought.passages)}
      caption={[dates.near(note.studyDate), ...speakerNames].join(' · ')}
      tags={tags.resolveAll(note.tagIds)}
      pinned={note.pinned}
      terms={sought.terms}
    />
  );
});

/** A row has room for two references, so it leads with those for which it was found. */
export function soughtFirst(references: Reference[], passages: Reference[]): Reference[] {
  const sought = references.filter((reference) =>
    passages.some((passage) => referencesOverlap(reference, passage)),
  );
  return [...new Set([...sought, ...references])];
}
