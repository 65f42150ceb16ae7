import { timestampOf, type Community } from '@notebook/model';
import type { Context } from '../../foundations/Context';
import { groupsOf } from '../groups/groupQueries';
import { invitationsTo } from '../groups/members/invitations';
import { heldNotesOf } from '../groups/moderation/heldNotes';
import { suspendedSharesOf } from '../groups/suspension/suspendedShares';
import { blockedPeople } from '../relations/blockQueries';
import { friendCodeOf } from './friendCodes';
import { friendsOf } from '../relations/friendshipQueries';
import { incomingRequests, outgoingRequests } from './requestQueries';

export async function readCommunity(context: Context, userId: string): Promise<Community> {
  const { db, settings, clock } = context;
  return {
    // Taken first, so that whatever this reply misses happened after it.
    asOf: timestampOf(clock.now()),
    friends: await friendsOf(db, userId),
    groups: await groupsOf(db, userId),
    invitations: await invitationsTo(db, userId),
    incoming: await incomingRequests(db, userId),
    outgoing: await outgoingRequests(db, userId),
    blocked: await blockedPeople(db, userId),
    heldNotes: await heldNotesOf(context, userId),
    suspendedShares: await suspendedSharesOf(db, userId),
    friendCode: await friendCodeOf(context, userId),
    sendsMail: Boolean(settings.SMTP_URL),
    contact: settings.OPERATOR_CONTACT ?? null,
  };
}
