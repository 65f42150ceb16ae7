import { soughtPassages, type Query } from '@notebook/client';
import { openConflicts, referencesOverlap, type Reference } from '@notebook/model';
import GitMerge from 'lucide-react-native/icons/git-merge';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useDateFormats } from '@/components/dateFormats';
import { usePartName } from '@/components/labels/usePartName';
import { NoteRow } from '@/components/NoteRow';
import type { RowSelection } from '@/components/layout/SplitRow';
import { useTranslation } from '@/i18n/useTranslation';
import { Icon } from '@/ui';

interface OwnNoteRowProps {
  id: string;
  sought: Query;
  selection?: RowSelection;
}

/** Observes its own note, so saving one note redraws one row. */
export const OwnNoteRow = observer(function OwnNoteRow({
  id,
  sought,
  selection,
}: OwnNoteRowProps): ReactNode {
  const { aside, notebook, noteIndex, landing, tags, speakers } = useWorkspace();
  const dates = useDateFormats();
  const partNameOf = usePartName();
  const note = notebook.note(id);
  if (!note) return null;
  const speakerNames = speakers.resolveAll(note.speakerIds).map(({ name }) => name);
  return (
    <NoteRow
      path={`/notes/${id}`}
      note={note}
      passage={passageToShow(noteIndex.entry(id)?.references ?? [], sought)}
      caption={[partNameOf(note), speakerNames.join(', ')].filter(Boolean).join(' · ')}
      date={dates.near(note.studyDate)}
      selection={selection}
      tags={tags.resolveAll(note.tagIds)}
      pinned={note.pinned}
      mark={openConflicts(note).length > 0 && <ConflictMark />}
      query={sought}
      onOpen={() => aside.takeResult(id, sought) || landing.aimAt(id, sought)}
    />
  );
});

function ConflictMark(): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('sync.conflicts.notice', { count: 1 })}>
      <Icon icon={GitMerge} size={15} color="accent" />
    </View>
  );
}

/** The main passage, unless the note was found for another. */
export function passageToShow(references: Reference[], query: Query): Reference | undefined {
  const sought = soughtPassages(query);
  const isSought = (own: Reference) => sought.some((passage) => referencesOverlap(own, passage));
  return references.find(isSought) ?? references[0];
}
