import type { NoteDraft } from '@notebook/client';
import {
  dismissedExcept,
  noteLimits,
  referenceKey,
  withoutChip,
  type Reference,
} from '@notebook/model';
import X from 'lucide-react-native/icons/x';
import { useWorkspace } from '@/components/client';
import { useReferenceLabel } from '@/components/references/useReferenceLabel';
import { useTranslation } from '@/i18n/useTranslation';
import { useToast, type MenuItem } from '@/ui';
import { useNoteField } from '../useNoteField';

const limit = noteLimits.references;
const countedFrom = limit * 0.9;

interface ReferenceActions {
  /** False, after saying why, when no more can be picked. */
  checkRoom(): boolean;
  add(references: Reference[]): void;
  makeMain(reference: Reference): void;
  /** "Remove" for a picked reference, "Not a reference" for a typed one. Both can be undone. */
  removalOf(reference: Reference): MenuItem;
}

export function useReferenceActions(draft: NoteDraft): ReferenceActions {
  const { t } = useTranslation();
  const { notes } = useWorkspace();
  const toast = useToast();
  const referenceLabel = useReferenceLabel();
  const pickedKeys = useNoteField(draft, 'references').map(referenceKey);
  const chosenMain = useNoteField(draft, 'mainPassage');

  function checkRoom() {
    const hasRoom = draft.note.references.length < limit;
    if (!hasRoom) toast({ message: t('editor.references.full', { limit }) });
    return hasRoom;
  }

  function add(chosen: Reference[]) {
    const all = [...draft.note.references, ...chosen];
    const wanted = [...new Map(all.map((one) => [referenceKey(one), one])).values()];
    draft.update({
      references: wanted.slice(0, limit),
      dismissedReferences: dismissedExcept(draft.note, chosen),
    });
    const left = limit - wanted.length;
    if (left < 0) toast({ message: t('editor.references.leftOut', { count: -left, limit }) });
    else if (checkRoom() && wanted.length >= countedFrom) {
      toast({ message: t('editor.references.left', { count: left }) });
    }
  }

  function makeMain(mainPassage: Reference) {
    draft.update({ mainPassage });
  }

  function removalOf(reference: Reference): MenuItem {
    const key = referenceKey(reference);
    const isPicked = pickedKeys.includes(key);
    const isChosenMain = Boolean(chosenMain && referenceKey(chosenMain) === key);
    const picked = isPicked || isChosenMain;

    function remove() {
      draft.store();
      const choices = withoutChip(draft.note, reference);
      const dismissedReferences = choices.dismissedReferences.slice(
        -noteLimits.dismissedReferences,
      );
      draft.update({ ...choices, dismissedReferences });
      toast({
        message: t(picked ? 'editor.references.removed' : 'editor.references.dismissed', {
          passage: referenceLabel(reference),
        }),
        action: { label: t('common.undo'), onPress: undo },
      });
    }

    // The toast outlasts the screen, and a closed draft would write back the text as it was then.
    function undo() {
      const current = notes.open(draft.id);
      const others = current.note.references.filter((own) => referenceKey(own) !== key);
      current.update({
        dismissedReferences: dismissedExcept(current.note, [reference]),
        ...(isPicked && { references: [...others, reference].slice(0, limit) }),
        ...(isChosenMain && { mainPassage: reference }),
      });
      current.close();
    }

    const label = t(picked ? 'editor.references.remove' : 'editor.references.dismiss');
    return { label, icon: X, onPress: remove };
  }

  return { checkRoom, add, makeMain, removalOf };
}
