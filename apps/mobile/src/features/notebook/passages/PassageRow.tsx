import type { ListedItem, OnPassage, Query, Searchable } from '@notebook/client';
import type { GroupNote } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useNames } from '@/components/community';
import { NoteRow } from '@/components/NoteRow';
import { useLanguage } from '@/components/useLanguage';
import { useTranslation } from '@/i18n/useTranslation';
import { OwnNoteRow, passageToShow } from '../OwnNoteRow';

type Row = { key: string } & (
  | { kind: 'note' }
  | ({ kind: 'listItem' } & ListedItem)
  | { kind: 'groupNote'; entry: Searchable<GroupNote> }
);

export function rowsOf({ noteIds, listItems, groupNotes }: OnPassage): Row[] {
  return [
    ...noteIds.map((key): Row => ({ kind: 'note', key })),
    ...listItems.map((listed): Row => ({
      kind: 'listItem',
      key: `${listed.list.id} ${listed.item.id}`,
      ...listed,
    })),
    ...groupNotes.map((entry): Row => ({ kind: 'groupNote', key: entry.note.shareId, entry })),
  ];
}

export function PassageRow({ row, sought }: { row: Row; sought: Query }): ReactNode {
  if (row.kind === 'note') return <OwnNoteRow id={row.key} sought={sought} />;
  if (row.kind === 'listItem') return <ListItemRow list={row.list} item={row.item} />;
  return <GroupNoteRow entry={row.entry} sought={sought} />;
}

function ListItemRow({ list, item }: ListedItem): ReactNode {
  const language = useLanguage();
  const { t } = useTranslation();
  return (
    <NoteRow
      path={`/lists/${list.id}`}
      note={{ title: list.name, body: item.note, language }}
      passage={item.reference}
      caption={t('notebook.inList')}
    />
  );
}

const GroupNoteRow = observer(function GroupNoteRow({
  entry,
  sought,
}: {
  entry: Searchable<GroupNote>;
  sought: Query;
}): ReactNode {
  const { t } = useTranslation();
  const { landing } = useWorkspace();
  const names = useNames();
  const { note, references } = entry;
  return (
    <NoteRow
      path={`/groups/${note.groupId}/notes/${note.shareId}`}
      note={note}
      query={sought}
      onOpen={() => landing.aimAt(note.shareId, sought)}
      passage={passageToShow(references, sought)}
      caption={t('notebook.sharedBy', {
        author: names.ofPerson(note.author),
        group: names.ofGroup(note.groupId),
      })}
    />
  );
});
