import { useClient } from '../client';

/** Whether the app's one notice of an ended session is up, so that others keep quiet. Observable. */
export function useSessionNotice(): boolean {
  const { account } = useClient().session;
  return account !== null && account.standing !== 'valid' && !account.noticeDismissed;
}
