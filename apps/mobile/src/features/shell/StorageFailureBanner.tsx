import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useWorkspace } from '@/components/client';
import { storageState } from '@/components/SyncMark';
import { useTranslation } from '@/i18n/useTranslation';
import { EdgeBanner } from '@/ui';

/** Above every screen, where no keyboard covers it, until the device stores again. */
export const StorageFailureBanner = observer(function StorageFailureBanner(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  if (sync.status !== 'storage-failure') return null;
  return (
    <EdgeBanner
      edge="top"
      tone="danger"
      icon={TriangleAlert}
      message={t(`sync.state.${storageState(sync)}`)}
    />
  );
});
