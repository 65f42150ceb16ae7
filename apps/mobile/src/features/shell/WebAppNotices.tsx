import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { useClient } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { keepOfflineCopy, opensOffline } from '@/platform/storage/offlineCopy';
import { EdgeBanner } from '@/ui';

/** Says when a new version is waiting, and when the address rules out opening offline. */
export const WebAppNotices = observer(function WebAppNotices(): ReactNode {
  const { t } = useTranslation();
  const { device, session } = useClient();
  const [update, setUpdate] = useState<{ apply(): void } | null>(null);
  useEffect(() => keepOfflineCopy((apply) => setUpdate({ apply })), []);

  if (update) {
    // If the store is failing the page must stay: the text exists only in memory.
    const saveAndUpdate = () =>
      Promise.resolve(session.workspace?.notebook.flush()).then(update.apply, () => {});
    return (
      <EdgeBanner
        edge="lowest"
        tone="accent"
        message={t('common.update.message')}
        action={{ label: t('common.update.action'), onPress: saveAndUpdate }}
        onDismiss={() => setUpdate(null)}
      />
    );
  }
  if (opensOffline || device.get('httpsNoticeSeen')) return null;
  return (
    <EdgeBanner
      edge="lowest"
      message={t('common.needsHttps')}
      onDismiss={() => device.set('httpsNoticeSeen', true)}
    />
  );
});
