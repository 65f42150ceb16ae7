import { communityRefusals, type CommunityRefusal } from '@notebook/model';
import { ApiError } from '../../foundations/http';
import { quotaRefusal } from '../documents';

const messages: Record<CommunityRefusal, string> = {
  'no-access': 'You no longer have access',
  'owner-only': "Only the group's owner can do this",
  'author-only': "Only its author or the group's owner can do this",
  'not-a-friend': 'Only a friend can be invited',
  'unknown-code': 'Nobody has this invite code',
  'not-found': 'There is no such thing',
  'own-address': 'This code or address is your own',
  'already-friends': 'You are already friends',
  'already-asked': 'You have already sent this request',
  'blocked-by-you': 'You have blocked this person',
  'group-full': 'The group is full',
  'too-many-groups': 'You are in too many groups',
  'too-many-friends': 'There are too many friends or open requests',
  'too-many-replies': 'The note has too many replies',
  'too-many-prayers': 'You have too many open prayer requests in this group',
  'too-many-updates': 'The request has too many updates',
  'closed-to-replies': 'You cannot respond to this',
  'edited-since': 'The reply has been edited since',
  'too-many-shares': 'You have shared too many notes with this group',
  'quota-exceeded': quotaRefusal.message,
  'no-plan': "This is not the group's plan",
  'blocked-word': 'This server does not allow one of these words in groups',
  'taken-down': 'The operator took this note down, and it cannot be shared again',
};

export function refusal(code: CommunityRefusal, details?: ApiError['details']): ApiError {
  return new ApiError(communityRefusals[code], code, messages[code], details);
}
