import { useTranslation } from '@/i18n/useTranslation';
import { copyText } from '@/platform/otherApps/clipboard';
import { useToast } from '@/ui';

/** Puts text on the clipboard, and tells the user whether it is there. */
export function useCopy(): (text: string) => void {
  const { t } = useTranslation();
  const toast = useToast();
  return (text) =>
    void copyText(text).then(
      () => toast({ message: t('common.copied') }),
      () => toast({ message: t('common.notCopied') }),
    );
}
