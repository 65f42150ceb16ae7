import { useCallback } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { useToast } from '@/ui';

/** Says what just happened, and offers to take it back. */
export function useUndoToast(): (message: string, undo: () => void) => void {
  const { t } = useTranslation();
  const toast = useToast();
  return useCallback(
    (message, undo) => toast({ message, action: { label: t('common.undo'), onPress: undo } }),
    [t, toast],
  );
}
