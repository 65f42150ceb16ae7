import { inviteCodeAlphabet, inviteCodeLength, readInviteCode } from '@notebook/model';
import { randomInt } from 'node:crypto';
import { networkOf } from '../../../foundations/limits/networkOf';
import type { Context } from '../../../foundations/Context';
import { refusal } from '../refusal';

const windowMs = 15 * 60_000;
const byAccount = { name: 'invite-code-by-account', max: 10, windowMs };
// Roomy, since a whole church may be mistyping one code from one address.
const byAddress = { name: 'invite-code-by-address', max: 300, windowMs };

export async function unusedCode(holderOf: (code: string) => Promise<unknown>): Promise<string> {
  const pick = () => inviteCodeAlphabet[randomInt(inviteCodeAlphabet.length)];
  const code = Array.from({ length: inviteCodeLength }, pick).join('');
  return (await holderOf(code)) ? unusedCode(holderOf) : code;
}

export interface Guesser {
  ip: string;
  /** Missing before sign-up. */
  session?: { userId: string };
}

/** Only wrong codes count. Past the limit a right one is refused too, or guessing could go on. */
export async function lookUpCode<T>(
  { limits }: Context,
  guesser: Guesser,
  typed: string,
  holderOf: (code: string) => Promise<T | undefined>,
): Promise<T> {
  const { session } = guesser;
  const network = networkOf(guesser);
  if (session) await limits.take(byAccount, session.userId);
  await limits.take(byAddress, network);
  const code = readInviteCode(typed);
  const holder = code === null ? undefined : await holderOf(code);
  if (holder === undefined) throw refusal('unknown-code');
  if (session) await limits.giveBack(byAccount, session.userId);
  await limits.giveBack(byAddress, network);
  return holder;
}
