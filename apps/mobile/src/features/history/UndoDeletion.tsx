import { undoMs } from '@notebook/client';
import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { useToast } from '@/ui';

/** Offers the undo for as long as the store holds it open, after a restart too. */
export const UndoDeletion = observer(function UndoDeletion(): ReactNode {
  const { t } = useTranslation();
  const { trash } = useWorkspace();
  const toast = useToast();
  const id = trash.undoable?.id;
  useEffect(() => {
    if (id === undefined) return;
    const ids = trash.undoableIds;
    const count = ids.length;
    toast({
      message: count > 1 ? t('notebook.selection.deleted', { count }) : t('sync.trash.deleted'),
      action: { label: t('common.undo'), onPress: () => trash.restoreAll(ids) },
      durationMs: undoMs,
    });
  }, [id, t, toast, trash]);
  return null;
});
