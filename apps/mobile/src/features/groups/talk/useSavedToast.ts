import { goTo } from '@/components/navigation';
import { useTranslation } from '@/i18n/useTranslation';
import { useToast } from '@/ui';

export function useSavedToast(): (noteId: string) => void {
  const { t } = useTranslation();
  const toast = useToast();
  return (noteId) => {
    const action = { label: t('common.open'), onPress: () => goTo(`/notes/${noteId}`) };
    toast({ message: t('study.saved'), action });
  };
}
