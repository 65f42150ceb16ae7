import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWorkspace } from '@/components/client';
import { storageState } from '@/components/SyncMark';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner } from '@/ui';

/** Above every screen, where no keyboard covers it, until the device stores again. */
export const StorageFailureBanner = observer(function StorageFailureBanner(): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { replica, sync } = useWorkspace();
  if (!replica.storageFailure) return null;
  return (
    <Banner
      tone="danger"
      icon={TriangleAlert}
      message={t(`sync.state.${storageState(sync)}`)}
      style={{ borderRadius: 0, paddingTop: top }}
    />
  );
});
