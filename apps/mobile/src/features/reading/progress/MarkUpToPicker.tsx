import { chapterOfKey, type Reference } from '@notebook/model';
import type { ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { ReferencePicker } from '@/components/ReferencePicker';
import { useReferenceLabel } from '@/components/references/useReferenceLabel';
import { useUndoToast } from '@/components/useUndoToast';
import { useTranslation } from '@/i18n/useTranslation';
import { useToast } from '@/ui';

/** Someone who began on paper knows the chapter they have reached, and not its day. */
export function MarkUpToPicker({
  planId,
  onClose,
}: {
  planId: string;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { reading } = useWorkspace();
  const referenceLabel = useReferenceLabel();
  const offerUndo = useUndoToast();
  const toast = useToast();

  function mark(passages: Reference[]) {
    const passage = passages.at(-1)!;
    const key = reading.keyReaching(planId, passage);
    const chapter = referenceLabel(key ? chapterOfKey(key) : passage);
    if (key) offerUndo(t('reading.grid.markedUpTo', { chapter }), reading.markUpTo(planId, key));
    else toast({ message: t('reading.plan.lacks', { chapter }) });
  }

  return (
    <ReferencePicker
      title={t('reading.plan.markUpTo')}
      action={t('reading.grid.markUpTo')}
      onPick={mark}
      onClose={onClose}
    />
  );
}
