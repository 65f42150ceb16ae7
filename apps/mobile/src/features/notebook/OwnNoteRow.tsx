import type { Query } from '@notebook/client';
import { openConflicts, referencesOverlap, type Reference } from '@notebook/model';
import GitMerge from 'lucide-react-native/icons/git-merge';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWorkspace } from '@/components/client';
import { useDateFormats } from '@/components/dateFormats';
import { NoteRow } from '@/components/NoteRow';
import { useTranslation } from '@/i18n/useTranslation';
import { Icon } from '@/ui';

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
      mark={openConflicts(note).length > 0 && <ConflictMark />}
      terms={sought.terms}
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

/** A row has room for two references, so it leads with those for which it was found. */
export function soughtFirst(references: Reference[], passages: Reference[]): Reference[] {
  const sought = references.filter((reference) =>
    passages.some((passage) => referencesOverlap(reference, passage)),
  );
  return [...new Set([...sought, ...references])];
}
