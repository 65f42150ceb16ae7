import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { LabelPicker } from '@/components/LabelPicker';

/** A tag is ticked when every selected note has it. */
export const TagsSheet = observer(function TagsSheet({ onClose }: { onClose(): void }): ReactNode {
  const { selection, notes, tags } = useWorkspace();
  const [ids] = useState(selection.ids);
  const [first = [], ...others] = selection.notes.map(({ tagIds }) => tags.resolveAll(tagIds));
  const common = first.filter((tag) => others.every((own) => own.includes(tag)));
  return (
    <LabelPicker
      collection="tags"
      ids={common.map(({ id }) => id)}
      onAdd={(id) => notes.setAllTagged(ids, id, true)}
      onRemove={(id) => notes.setAllTagged(ids, id, false)}
      onClose={onClose}
    />
  );
});
