import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWorkspace } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { Banner } from '@/ui';

/** Above every screen, where no keyboard covers it, until the device stores again. */
export const StorageFailureBanner = observer(function StorageFailureBanner(): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  if (!useWorkspace().replica.storageFailure) return null;
  return (
    <Banner
      tone="danger"
      icon={TriangleAlert}
      message={t('sync.state.storage')}
      style={{ borderRadius: 0, paddingTop: top }}
    />
  );
});
