import type { Community } from '@notebook/model';
import Joi from 'joi';
import { groupReply, personReply } from '../groups/replySchemas';
import { count, listOf, text, textOrNull } from '../http/replyParts';

export const communityReply = Joi.object<Community, true>({
  groups: listOf(groupReply),
  invitations: listOf(Joi.object({ groupId: text, groupName: text, from: personReply })),
  friends: listOf((personReply as Joi.ObjectSchema).keys({ groupId: text })),
  incoming: listOf(Joi.object({ id: text, from: personReply, createdAt: text })),
  outgoing: listOf(Joi.object({ id: text, to: text, createdAt: text })),
  blocked: listOf(personReply),
  suspendedShares: listOf(
    Joi.object({
      noteId: text,
      groupId: text,
      cause: text.valid('restore', 'deletion'),
      replyCount: count,
    }),
  ),
  friendCode: text,
  contact: textOrNull,
  asOf: text,
});

export const outcomeReply = Joi.object({ status: text.valid('pending', 'accepted') });
