import type { Timestamp } from '../calendar';
import type { Friend, IncomingRequest, OutgoingRequest } from './friend';
import type { Group, Invitation, Person } from './group';
import type { HeldNote, SuspendedShare } from './suspension';

/** Everyone a person is connected to, in one reply, so that polling costs one request. */
export interface Community {
  /** Groups and friends' pairs alike. */
  groups: Group[];
  invitations: Invitation[];
  friends: Friend[];
  incoming: IncomingRequest[];
  outgoing: OutgoingRequest[];
  blocked: Person[];
  suspendedShares: SuspendedShare[];
  heldNotes: HeldNote[];
  friendCode: string;
  /** Without mail people cannot confirm an address, so requests by email seldom arrive. */
  sendsMail: boolean;
  /** How to reach whoever runs the server. */
  contact: string | null;
  /** By the server's clock. */
  asOf: Timestamp;
}

/** The refusals that the app has words for, with their HTTP status. */
export const communityRefusals = {
  'no-access': 403,
  'owner-only': 403,
  'author-only': 403,
  'not-a-friend': 403,
  'unknown-code': 404,
  'not-found': 404,
  'own-address': 422,
  'already-friends': 409,
  'already-asked': 409,
  'blocked-by-you': 409,
  'group-full': 409,
  'too-many-groups': 409,
  'too-many-friends': 409,
  'too-many-replies': 409,
  'too-many-shares': 409,
  'too-many-prayers': 409,
  'too-many-updates': 409,
  'closed-to-replies': 403,
  'edited-since': 409,
  'quota-exceeded': 413,
  'no-plan': 409,
  'blocked-word': 422,
  'taken-down': 403,
} as const;

export type CommunityRefusal = keyof typeof communityRefusals;
