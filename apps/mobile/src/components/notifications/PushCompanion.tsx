import { useEffect, type ReactNode } from 'react';
import { pushChannel } from '@/platform/push/pushChannel';
import { useClient } from '../client';
import { goTo } from '../navigation';
import { pushOf } from './usePush';

/** There on every screen, Sign-in too: it keeps the subscription true, and follows taps. */
export function PushCompanion(): ReactNode {
  const client = useClient();
  useEffect(() => pushOf(client).follow(), [client]);
  useEffect(() => pushChannel?.onTap(openScreen), []);
  return null;
}

// Anyone who learns a phone's token can send to it, so a path is followed only within the app.
function openScreen(path: string) {
  if (/^\/(groups|reading)[\w/?=-]*$/.test(path)) goTo(path);
}
