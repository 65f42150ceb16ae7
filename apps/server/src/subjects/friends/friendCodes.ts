import type { Context } from '../../foundations/Context';
import type { Db } from '../../foundations/db';
import { unusedCode } from '../groups/members/inviteCodes';
import { unauthorized } from '../../foundations/http';
import { lockPeople } from '../relations/friendshipQueries';

export async function holderOfFriendCode(db: Db, code: string): Promise<string | undefined> {
  return (await findCode(db, 'code', code))?.user_id;
}

/** Made when it is first asked for. */
export async function friendCodeOf(context: Context, userId: string): Promise<string> {
  return (await findCode(context.db, 'user_id', userId))?.code ?? mintCode(context, userId, false);
}

export function renewFriendCode(context: Context, userId: string): Promise<string> {
  return mintCode(context, userId, true);
}

function mintCode(context: Context, userId: string, replace: boolean) {
  return context.transaction(async (tx) => {
    if (!(await lockPeople(tx, [userId]))) throw unauthorized();
    const current = await findCode(tx, 'user_id', userId);
    if (current && !replace) return current.code;
    const code = await unusedCode((candidate) => holderOfFriendCode(tx, candidate));
    await tx
      .insertInto('friend_codes')
      .values({ user_id: userId, code })
      .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ code }))
      .execute();
    if (replace) context.live.publish(tx, [userId], { type: 'social' });
    return code;
  });
}

function findCode(db: Db, column: 'user_id' | 'code', value: string) {
  return db.selectFrom('friend_codes').selectAll().where(column, '=', value).executeTakeFirst();
}
