import { emailSchema } from '../accounts';
import type { Timestamp } from '../calendar';
import type { Person } from './group';
import { readInviteCode } from './inviteCode';

export const friendLimits = { friends: 500, openRequests: 100 } as const;

export interface Friend extends Person {
  /** The `pair` group through which the two share notes. */
  groupId: string;
}

export type FriendAddress = { code: string } | { email: string };

/** Tells a code from an email address. Null when the text is neither. */
export function readFriendAddress(typed: string): FriendAddress | null {
  const email = emailSchema.validate(typed);
  if (!email.error) return { email: email.value };
  const code = readInviteCode(typed);
  return code === null ? null : { code };
}

export interface IncomingRequest {
  id: string;
  from: Person;
  createdAt: Timestamp;
}

/** A declined request still looks like this to its sender. */
export interface OutgoingRequest {
  id: string;
  /** The start and the domain of the address, or the name behind the code. */
  to: string;
  createdAt: Timestamp;
}

/** `accepted` when the other person had already asked. */
export interface FriendRequestOutcome {
  status: 'pending' | 'accepted';
}
