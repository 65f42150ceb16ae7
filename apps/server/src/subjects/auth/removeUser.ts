import { identityProviders } from '@notebook/model';
import type { Context } from '../../foundations/Context';
import type { Transaction } from '../../foundations/db';
import { MailFolder } from '../../foundations/mail';
import type { BackgroundTasks } from '../../foundations/http/BackgroundTasks';
import { removeIdentities } from './providers/revocations';
import { endSessions, markSessionsDeleted } from './sessions/sessions';

/** Leaves a row that says nothing and lets nobody in, with its own id in place of an address. */
export async function removeUser(
  context: Context & { background: BackgroundTasks },
  tx: Transaction,
  userId: string,
): Promise<void> {
  await removeIdentities(context, tx, userId, identityProviders);
  await markSessionsDeleted(tx, userId);
  await endSessions(context, tx, userId);
  await tx
    .updateTable('users')
    .set({ email: userId, email_verified: 0, password_hash: null, display_name: '' })
    .where('id', '=', userId)
    .execute();
  const folder = new MailFolder(context.settings.DATA_DIR);
  tx.afterCommit(() => context.background.run('Removing mail', () => folder.removeOf(userId)));
}
