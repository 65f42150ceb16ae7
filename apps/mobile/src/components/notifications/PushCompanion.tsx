import { useEffect, type ReactNode } from 'react';
import { pushChannel } from '@/platform/push/pushChannel';
import { useClient } from '../client';
import { useNotificationTaps } from '../useNotificationTaps';
import { pushOf } from './usePush';

/** There on every screen, Sign-in too: it keeps the subscription true, and follows taps. */
export function PushCompanion(): ReactNode {
  const client = useClient();
  useEffect(() => pushOf(client).follow(), [client]);
  // Anyone who learns a phone's token can send to it, so a path is followed only within the app.
  useNotificationTaps((open) =>
    pushChannel?.onTap((path) => /^\/(groups|reading)[\w/?=-]*$/.test(path) && open(path)),
  );
  return null;
}
