import { formatInviteCode, invitationPath } from '@notebook/model';
import { renderUnicodeCompact } from 'uqr';
import { OperatorError } from '../../../foundations/OperatorError';
import { unusedGroupCode } from '../../../subjects/groups/members/joining';
import type { CommandContext } from '../withContext';
import { invitationPage } from './invitationPage';

export async function invite(context: CommandContext): Promise<string> {
  const { SIGN_UP, PUBLIC_URL: address, OPERATOR_CONTACT: contact } = context.settings;
  if (SIGN_UP === 'closed') throw new OperatorError('SIGN_UP is closed, so nobody could join.');
  if (!address) throw new OperatorError('Set PUBLIC_URL to the address that phones should open.');
  const code = SIGN_UP === 'invited' ? await signUpCode(context) : undefined;
  const link = code ? address + invitationPath(code) : address;
  if (!context.terminal?.showsOutput) return invitationPage({ address, link, code, contact });
  return [
    renderUnicodeCompact(link),
    link,
    ...(code ? [`Invite code: ${formatInviteCode(code)}`] : []),
    'For a page to print, in three languages: bible-study-notebook invite > invite.html',
  ].join('\n');
}

export async function renewInvite({ db, confirm }: CommandContext): Promise<string> {
  await confirm('The code on the invitations printed so far will admit nobody.');
  await db.deleteFrom('sign_up_codes').execute();
  return 'The old code is void. Make a new invitation with invite.';
}

function signUpCode(context: CommandContext): Promise<string> {
  return context.transaction(async (tx) => {
    const current = await tx.selectFrom('sign_up_codes').select('code').executeTakeFirst();
    if (current) return current.code;
    const code = await unusedGroupCode(tx);
    await tx.insertInto('sign_up_codes').values({ code }).execute();
    return code;
  });
}
