import { orderedItems, type List } from '@notebook/model';
import { useContext, useMemo, useState, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { ItemMenu } from './ItemMenu';
import { ItemNoteSheet } from './ItemNoteSheet';
import type { ItemActions } from './ItemRow';
import { ItemsViewContext } from './ItemsView';

/** The rows, and the sheets that they open: a row may unmount while its sheet is showing. */
export function ListItems({ list }: { list: List }): ReactNode {
  const { lists } = useWorkspace();
  const ItemsView = useContext(ItemsViewContext);
  const [optionsFor, setOptionsFor] = useState<string | null>(null);
  const [noteFor, setNoteFor] = useState<string | null>(null);
  const items = useMemo(() => orderedItems(list), [list]);
  const actions = useMemo<ItemActions>(
    () => ({
      move: (item, toIndex) => lists.move(list.id, item.id, toIndex),
      editNote: (item) => setNoteFor(item.id),
      showOptions: (item) => setOptionsFor(item.id),
    }),
    [lists, list.id],
  );
  // Opening or closing a sheet redraws no row.
  const rows = useMemo(
    () => <ItemsView items={items} actions={actions} />,
    [ItemsView, items, actions],
  );
  const optionsItem = items.find(({ id }) => id === optionsFor);
  const noteItem = items.find(({ id }) => id === noteFor);

  return (
    <>
      {rows}
      {optionsItem && (
        <ItemMenu
          listId={list.id}
          items={items}
          item={optionsItem}
          actions={actions}
          onClose={() => setOptionsFor(null)}
        />
      )}
      {noteItem && (
        <ItemNoteSheet listId={list.id} item={noteItem} onClose={() => setNoteFor(null)} />
      )}
    </>
  );
}
