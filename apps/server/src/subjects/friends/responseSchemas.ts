import type { Community } from '@notebook/model';
import Joi from 'joi';
import { groupResponse, personResponse } from '../groups/responseSchemas';
import { count, flag, listOf, text, textOrNull } from '../../foundations/http/responseParts';

export const communityResponse = Joi.object<Community, true>({
  groups: listOf(groupResponse),
  invitations: listOf(Joi.object({ groupId: text, groupName: text, from: personResponse })),
  friends: listOf((personResponse as Joi.ObjectSchema).keys({ groupId: text })),
  incoming: listOf(Joi.object({ id: text, from: personResponse, createdAt: text })),
  outgoing: listOf(Joi.object({ id: text, to: text, createdAt: text })),
  blocked: listOf(personResponse),
  heldNotes: listOf(Joi.object({ noteId: text, word: text })),
  suspendedShares: listOf(
    Joi.object({
      noteId: text,
      groupId: text,
      cause: text.valid('restore', 'deletion'),
      replyCount: count,
    }),
  ),
  friendCode: text,
  sendsMail: flag,
  contact: textOrNull,
  asOf: text,
});

export const outcomeResponse = Joi.object({ status: text.valid('pending', 'accepted') });
