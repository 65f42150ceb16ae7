import { identityProviders } from '@notebook/model';
import type { Context } from '../Context';
import type { Transaction } from '../db';
import { MailFolder } from '../mail';
import type { Errands } from './Errands';
import { removeIdentities } from './providers/revocations';
import { endSessions, markSessionsDeleted } from './sessions';

/** Every table that names a user refers to this row, and goes with it. */
export async function removeUser(
  context: Context & { errands: Errands },
  tx: Transaction,
  userId: string,
): Promise<void> {
  await removeIdentities(context, tx, userId, identityProviders);
  await markSessionsDeleted(tx, userId);
  await endSessions(context, tx, userId);
  await tx.deleteFrom('users').where('id', '=', userId).execute();
  const folder = new MailFolder(context.settings.DATA_DIR);
  tx.afterCommit(() => context.errands.run('Removing mail', () => folder.removeOf(userId)));
}
