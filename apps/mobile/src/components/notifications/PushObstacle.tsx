import BellOff from 'lucide-react-native/icons/bell-off';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n/useTranslation';
import { pushChannel } from '@/platform/push/pushChannel';
import { useKeeping } from '@/platform/storage/keeping';
import { opensOffline } from '@/platform/storage/offlineCopy';
import { Row, type RowProps } from '@/ui';
import { useWorkspace } from '../client';
import { usePush } from './usePush';

/** Under a switch that is on: why nothing would arrive all the same, and what to do about it. */
export const PushObstacle = observer(function PushObstacle(): ReactNode {
  const { t } = useTranslation();
  const { push, words } = usePush();
  const { alerts } = useWorkspace();
  const { homeScreen } = useKeeping();

  function obstacle(): RowProps | null {
    if (!push.service) return { label: words.needsAccount };
    if (!opensOffline) return { label: words.needsHttps };
    if (!pushChannel)
      return { label: homeScreen === 'can-add' ? words.needsHomeScreen : words.unsupported };
    if (push.permission === 'unasked')
      return { label: t('reading.alert.unasked'), onPress: () => push.askPermission() };
    if (push.permission === 'denied') {
      return alerts.available
        ? { label: t('reading.alert.denied'), danger: true, onPress: () => alerts.openSettings() }
        : { label: words.blocked, danger: true };
    }
    if (push.standing === 'failed')
      return { label: words.failed, danger: true, onPress: () => push.settle() };
    return push.standing === 'settling' ? { label: words.settling } : null;
  }

  const row = obstacle();
  return row && <Row icon={BellOff} chevron={Boolean(row.onPress)} {...row} />;
});
