import type { User } from '@notebook/model';
import { reaction } from 'mobx';
import type { WorkspaceCore } from '../../workspace';

/**
 * A language chosen on the front page becomes the account's, unless the account has chosen one,
 * which is known only after the first pull. Returns the way to stop.
 */
export function carryLanguage(workspace: WorkspaceCore, user: User): () => void {
  const { replica, sync, device, preferences } = workspace;
  // What an earlier user of the device chose is theirs, unless this account was made in it.
  const isOwnChoice = () =>
    device.get('languageAwaitsAccount') || device.get('language') === user.locale;
  return reaction(
    () => replica.loaded && sync.firstPullDone && isOwnChoice() && device.language,
    (locale) => {
      if (!locale) return;
      if (preferences.values.locale === null) preferences.update({ locale });
      if (device.get('languageAwaitsAccount')) device.set('languageAwaitsAccount', false);
    },
    { fireImmediately: true },
  );
}
