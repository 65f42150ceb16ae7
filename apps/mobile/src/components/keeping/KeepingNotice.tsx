import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { useKeeping } from '@/platform/keeping';
import { Banner, Sheet } from '@/ui';
import { useWorkspace } from '../client';
import { ArrivalSheet } from './ArrivalSheet';
import { WaysToKeep } from './WaysToKeep';

// A dismissed warning returns once there is this many times as much to lose.
const growth = 3;

/** For someone without an account in a browser. It stands above the list, never in a note. */
export const KeepingNotice = observer(function KeepingNotice(): ReactNode {
  const { t } = useTranslation();
  const { userId, replica, device } = useWorkspace();
  const { mayBeErased, homeScreen } = useKeeping();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  if (userId !== null || !replica.loaded || !(mayBeErased || homeScreen)) return null;
  // Derived, or the notice would be redrawn at every save.
  const count = computed(() => replica.all('notes').length).get();

  if (count === 0) {
    if (homeScreen !== 'running-there' || device.get('arrivalNoticeSeen')) return null;
    return (
      <>
        <Banner
          tone="accent"
          message={t('keeping.arriving.notice')}
          action={{ label: t('keeping.arriving.action'), onPress: () => setOpen(true) }}
          onDismiss={() => device.set('arrivalNoticeSeen', true)}
          style={styles.notice}
        />
        {open && <ArrivalSheet onClose={close} />}
      </>
    );
  }
  if (!mayBeErased || count < device.get('keepWarningSeenAt') * growth) return null;
  return (
    <>
      <Banner
        message={t('keeping.warning')}
        action={{ label: t('keeping.action'), onPress: () => setOpen(true) }}
        onDismiss={() => device.set('keepWarningSeenAt', count)}
        style={styles.notice}
      />
      {open && (
        <Sheet title={t('keeping.title')} onClose={close}>
          <WaysToKeep onLeave={close} />
        </Sheet>
      )}
    </>
  );
});

const styles = StyleSheet.create({ notice: { marginHorizontal: 16, marginTop: 12 } });
