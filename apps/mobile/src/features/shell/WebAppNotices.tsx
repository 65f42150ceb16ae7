import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { useClient } from '@/components/client';
import { useTranslation } from '@/i18n/useTranslation';
import { keepOfflineCopy, opensOffline } from '@/platform/offlineCopy';
import { Banner } from '@/ui';

const edgeToEdge = { borderRadius: 0 };

/** Says when a new version is waiting, and when the address rules out opening offline. */
export const WebAppNotices = observer(function WebAppNotices(): ReactNode {
  const { t } = useTranslation();
  const { device, session } = useClient();
  const [update, setUpdate] = useState<{ apply(): void } | null>(null);
  useEffect(() => keepOfflineCopy((apply) => setUpdate({ apply })), []);

  if (update) {
    // If the store is failing the page must stay: the text exists only in memory.
    const saveAndUpdate = () =>
      Promise.resolve(session.workspace?.replica.flush()).then(update.apply, () => {});
    return (
      <Banner
        tone="accent"
        message={t('common.update.message')}
        action={{ label: t('common.update.action'), onPress: saveAndUpdate }}
        onDismiss={() => setUpdate(null)}
        style={edgeToEdge}
      />
    );
  }
  if (opensOffline || device.get('httpsNoticeSeen')) return null;
  return (
    <Banner
      message={t('common.needsHttps')}
      onDismiss={() => device.set('httpsNoticeSeen', true)}
      style={edgeToEdge}
    />
  );
});
