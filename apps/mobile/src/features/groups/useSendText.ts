import { useTranslation } from '@/i18n/useTranslation';
import { shareText } from '@/platform/otherApps/shareSheet';
import { useToast } from '@/ui';

/** Opens the share sheet, or copies where there is none. */
export function useSendText(): (text: string) => void {
  const { t } = useTranslation();
  const toast = useToast();
  return (text) =>
    void shareText(text).then(
      (outcome) => outcome === 'copied' && toast({ message: t('common.copied') }),
      () => toast({ message: t('groups.problems.other') }),
    );
}
