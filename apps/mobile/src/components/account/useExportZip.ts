import { exportMarkdown, type Workspace } from '@notebook/client';
import type { Note } from '@notebook/model';
import { useTranslation } from '@/i18n/useTranslation';
import { shareFile } from '@/platform/otherApps/shareSheet';
import { useToast } from '@/ui';

/** Hands a zip of these notes, or of all, to the share sheet, and tells how it went. */
export function useExportZip(): (workspace: Workspace, notes?: readonly Note[]) => Promise<void> {
  const { t } = useTranslation();
  const toast = useToast();

  async function share(workspace: Workspace, notes?: readonly Note[]) {
    // It stays until the next toast takes its place.
    toast({ message: t('transfer.sent.preparing'), durationMs: 600_000 });
    const { count, missingPhotos, isPartial, ...file } = await exportMarkdown(workspace, notes);
    if (count === 0)
      return toast({ message: t(`transfer.sent.${isPartial ? 'notArrived' : 'nothing'}`) });
    await shareFile({ ...file, mimeType: 'application/zip' });
    const warnings = [
      ...(isPartial ? [t('account.export.partial')] : []),
      ...(missingPhotos.length > 0 ? [t('photos.leftOut', { count: missingPhotos.length })] : []),
    ];
    if (warnings.length > 0) toast({ message: warnings.join(' '), durationMs: 10_000 });
    else toast({ message: t('transfer.sent.exported', { count }) });
  }

  return (workspace, notes) =>
    share(workspace, notes).catch(() => toast({ message: t('transfer.sent.failed') }));
}
