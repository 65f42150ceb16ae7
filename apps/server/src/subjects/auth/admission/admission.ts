import { readInviteCode } from '@notebook/model';
import type { Context } from '../../../foundations/Context';
import type { Db } from '../../../foundations/db';
import type { ApiError } from '../../../foundations/http';
import { authLimits } from '../authLimits';
import { refusal } from '../refusal';

/** What `SIGN_UP` has against a new account, if anything. Only wrong codes count for the limit. */
export async function objectionToSignUp(
  { db, settings, limits }: Context,
  network: string,
  typedCode: string | undefined,
): Promise<ApiError | null> {
  if (settings.SIGN_UP === 'open') return null;
  if (settings.SIGN_UP === 'closed') return refusal('sign-up-closed');
  if (!typedCode) return refusal('invite-needed');
  await limits.take(authLimits.signUpCodesByNetwork, network);
  const code = readInviteCode(typedCode);
  if (code === null || !(await admits(db, code))) return refusal('invite-unknown');
  await limits.giveBack(authLimits.signUpCodesByNetwork, network);
  return null;
}

/** A group's code admits too, so that its leader's invitation is all that a newcomer needs. */
async function admits(db: Db, code: string): Promise<boolean> {
  const found = await db
    .selectFrom('sign_up_codes')
    .select('code')
    .where('code', '=', code)
    .unionAll(db.selectFrom('groups').select('id as code').where('invite_code', '=', code))
    .execute();
  return found.length > 0;
}
