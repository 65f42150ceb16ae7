import { useSegments } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { pushChannel } from '@/platform/push/pushChannel';
import { useClient } from '../client';
import { goTo, leaveFor } from '../navigation';
import { pushOf } from './usePush';

/** There on every screen, Sign-in too: it keeps the subscription true, and follows taps. */
export function PushCompanion(): ReactNode {
  const client = useClient();
  const isInTabs = useSegments().some((segment) => segment === '(tabs)');
  // Anyone who learns a phone's token can send to it, so a path is followed only within the app.
  const open = useEffectEvent((path: string) => {
    if (/^\/(groups|reading)[\w/?=-]*$/.test(path)) (isInTabs ? goTo : leaveFor)(path);
  });
  useEffect(() => pushOf(client).follow(), [client]);
  useEffect(() => pushChannel?.onTap((path) => open(path)), []);
  return null;
}
