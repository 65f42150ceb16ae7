import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '@/i18n/useTranslation';
import { useKeeping } from '@/platform/storage/keeping';
import { Banner, Sheet } from '@/ui';
import { useWorkspace } from '../client';
import { ArrivalSheet } from './ArrivalSheet';
import { WaysToKeep } from './WaysToKeep';

// A dismissed warning returns once there is this many times as much to lose.
const growth = 3;

/** For someone without an account in a browser. It stands above a tab's list, never in a note. */
export const KeepingNotice = observer(function KeepingNotice(): ReactNode {
  const { t } = useTranslation();
  const { userId, notebook, device } = useWorkspace();
  const { mayBeErased, homeScreen } = useKeeping();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  if (userId !== null || !notebook.isLoaded || !(mayBeErased || homeScreen)) return null;
  // Derived, or the notice would be redrawn at every save.
  const count = computed(() => notebook.amountOfWork).get();
  const isEmpty = count === 0;
  const isArriving = isEmpty && homeScreen === 'running-there';
  // In Safari the best time to move is before there is anything to carry.
  const isDue = isEmpty
    ? homeScreen !== null && !device.get('arrivalNoticeSeen')
    : count >= device.get('keepWarningSeenAt') * growth;
  if (!isDue || !(isArriving || mayBeErased)) return null;

  const warning = isEmpty ? 'keeping.earlyWarning' : 'keeping.warning';
  const dismiss = () =>
    isEmpty ? device.set('arrivalNoticeSeen', true) : device.set('keepWarningSeenAt', count);
  return (
    <>
      <Banner
        tone={isArriving ? 'accent' : 'neutral'}
        message={t(isArriving ? 'keeping.arriving.notice' : warning)}
        action={{
          label: t(isArriving ? 'keeping.arriving.action' : 'keeping.action'),
          onPress: () => setOpen(true),
        }}
        onDismiss={dismiss}
        style={styles.notice}
      />
      {open && isArriving && <ArrivalSheet onClose={close} />}
      {open && !isArriving && (
        <Sheet title={t('keeping.title')} onClose={close}>
          <WaysToKeep isEmpty={isEmpty} onLeave={close} />
        </Sheet>
      )}
    </>
  );
});

const styles = StyleSheet.create({ notice: { marginHorizontal: 16, marginTop: 12 } });
