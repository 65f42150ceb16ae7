import { exportNotebook } from '@notebook/client';
import { photoIdsIn } from '@notebook/model';
import { useTranslation } from '@/i18n/useTranslation';
import { shareFile } from '@/platform/otherApps/shareSheet';
import { useToast } from '@/ui';
import { useClient } from '../client';
import { useAccountAction } from './useAccountAction';
import { useExportZip } from './useExportZip';

/** Hands the JSON export to the share sheet. The result fits a `Button` as it is. */
export function useExport(): { label: string; busy: boolean; onPress(): void } {
  const { t } = useTranslation();
  const toast = useToast();
  const { session } = useClient();
  const exportZip = useExportZip();
  const { busy, run } = useAccountAction();

  async function share() {
    const { workspace, user } = session;
    if (!workspace) return;
    const { name, parts, isPartial } = await exportNotebook(workspace, user);
    await shareFile({ name, mimeType: 'application/json', content: parts });
    if (isPartial) toast({ message: t('account.export.partial'), durationMs: 10_000 });
    else if (workspace.notebook.notes.some(({ body }) => photoIdsIn(body).length > 0)) {
      const action = { label: t('account.export.photos'), onPress: () => exportZip(workspace) };
      toast({ message: t('account.export.noPhotos'), action, durationMs: 30_000 });
    }
  }

  return { label: t('account.export.action'), busy, onPress: () => void run(share) };
}
