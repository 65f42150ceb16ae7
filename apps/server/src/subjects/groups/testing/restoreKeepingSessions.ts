import { subjects } from '../../../assembly/subjects';
import type { TestServer } from '../../../testing';
import type { Snapshot } from '../../../testing/snapshots';

/** A restore as the command does it, except that nobody has to sign in again. */
export async function restoreKeepingSessions(server: TestServer, backup?: Snapshot) {
  if (backup) await server.restore(backup);
  await server.context.transaction(async (tx) => {
    for (const { name, afterRestore } of subjects)
      if (name !== 'auth') await afterRestore?.(tx, server.context.files);
  });
}
