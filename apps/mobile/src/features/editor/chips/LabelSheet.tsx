import type { LabelCollection, NoteDraft } from '@notebook/client';
import { labelIdsOf, labelKinds, noteLimits } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { LabelPicker } from '@/components/LabelPicker';

interface LabelSheetProps {
  draft: NoteDraft;
  collection: LabelCollection;
  adding: boolean;
  onClose(): void;
}

/** A note's speakers, tags or series. */
export const LabelSheet = observer(function LabelSheet({
  draft,
  ...picker
}: LabelSheetProps): ReactNode {
  const { collection } = picker;
  const store = useWorkspace()[collection];
  const field = labelKinds[collection].noteField;
  const own = labelIdsOf(draft.note, collection);

  /** Ids of deleted labels stay, in case the deletion is undone, unless their room is needed. */
  function isKept(id: string, _index: number, all: string[]) {
    return all.length <= noteLimits[collection] || store.resolve(id) !== undefined;
  }

  return (
    <LabelPicker
      {...picker}
      ids={store.resolveAll(own).map(({ id }) => id)}
      onAdd={(id) =>
        draft.update({ [field]: collection === 'series' ? [id] : [...own, id].filter(isKept) })
      }
      onRemove={(id) =>
        draft.update({ [field]: own.filter((each) => store.resolve(each)?.id !== id) })
      }
    />
  );
});
