import { chapterKeyOf, type Plan } from '@notebook/model';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useReferenceLabel } from '@/components/references/useReferenceLabel';
import { useUndoToast } from '@/components/useUndoToast';
import { useTranslation } from '@/i18n/useTranslation';
import { Button } from '@/ui';

export interface DayProps {
  plan: Plan;
  day: number;
  onClose(): void;
}

/** Ticks or unticks many chapters at once, always with a way to undo. */
export const DayActions = observer(function DayActions({
  plan,
  day,
  onClose,
}: DayProps): ReactNode {
  const { t } = useTranslation();
  const referenceLabel = useReferenceLabel();
  const store = useWorkspace().reading;
  const offerUndo = useUndoToast();
  const standing = store.find(plan.id)?.standing;
  const { chapters } = plan.days[day - 1]!;
  const dayRead = standing?.readPerDay[day - 1] === chapters.length;

  function markDay() {
    const undo = store.mark(plan.id, chapters.map(chapterKeyOf), !dayRead);
    onClose();
    offerUndo(t(dayRead ? 'reading.grid.unmarkedDay' : 'reading.grid.markedDay', { day }), undo);
  }

  function markUpToHere() {
    const last = chapters.at(-1)!;
    const undo = store.markUpTo(plan.id, chapterKeyOf(last));
    onClose();
    offerUndo(t('reading.grid.markedUpTo', { chapter: referenceLabel(last) }), undo);
  }

  return (
    <>
      <Button
        variant={dayRead ? 'secondary' : 'primary'}
        label={t(dayRead ? 'reading.grid.unmarkDay' : 'reading.grid.markDay')}
        onPress={markDay}
      />
      {standing?.next && standing.next.day < day && (
        <Button variant="secondary" label={t('reading.grid.markUpTo')} onPress={markUpToHere} />
      )}
    </>
  );
});
