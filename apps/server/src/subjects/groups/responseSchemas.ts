import {
  groupPlanSchema,
  languageSchema,
  psalmNumberingSchema,
  referenceSchema,
} from '@notebook/model';
import type { Group, GroupNote, GroupPreview, Person, Reply } from '@notebook/model';
import Joi from 'joi';
import {
  count,
  flag,
  listOf,
  pageResponse,
  text,
  textOrNull,
} from '../../foundations/http/responseParts';

const textOrEmpty = text.allow('');

export const personResponse = Joi.object<Person, true>({
  id: text,
  displayName: textOrEmpty,
}).required();

export const groupResponse = Joi.object<Group, true>({
  id: text,
  kind: text.valid('group', 'pair'),
  name: textOrEmpty,
  ownerId: textOrNull,
  inviteCode: textOrNull,
  createdAt: text,
  memberCount: count,
  plan: groupPlanSchema.allow(null).required(),
  followsPlan: flag,
  awaits: textOrNull.valid('you', 'owner', 'friend', 'operator'),
  cursor: text,
  rosterVersion: text,
});

export const groupsResponse = pageResponse(groupResponse);

export const previewResponse = Joi.object<GroupPreview, true>({
  name: text,
  ownerName: textOrEmpty,
  memberCount: count,
  joinedId: textOrNull,
});

const member = (personResponse as Joi.ObjectSchema).keys({
  role: text.valid('owner', 'member'),
  joinedAt: text,
  chaptersRead: count.allow(null),
});

export const rosterResponse = Joi.object({
  members: listOf(member),
  invited: listOf(personResponse),
});

const groupNote = Joi.object<GroupNote, true>({
  id: text,
  author: personResponse,
  title: textOrEmpty,
  body: textOrEmpty,
  language: languageSchema.required(),
  psalmNumbering: psalmNumberingSchema,
  studyDate: text,
  speakers: listOf(text),
  references: listOf(referenceSchema),
  dismissedReferences: listOf(text),
  mainPassage: referenceSchema.allow(null),
  createdAt: text,
  updatedAt: text,
  groupId: text,
  shareId: text,
  sharedAt: text,
  replyCount: count,
  activity: count,
  activeAt: text,
  seen: count,
});

export const feedResponse = pageResponse(groupNote).keys({ cursor: text });

export const feedChangesResponse = Joi.object({
  group: groupResponse.required(),
  reset: flag,
  items: listOf(groupNote),
  removedShareIds: listOf(text),
  reads: listOf(Joi.object({ shareId: text, seen: count })),
  cursor: text,
  more: flag,
});

const ownReply = Joi.object({
  id: text,
  groupId: text,
  shareId: text,
  body: text,
  language: languageSchema.required(),
  psalmNumbering: psalmNumberingSchema,
  createdAt: text,
});

export const ownRepliesResponse = pageResponse(ownReply);

export const exportedReplies = listOf(ownReply.keys({ ownerId: text }));

export const repliesResponse = pageResponse(
  Joi.object<Reply, true>({
    id: text,
    author: personResponse,
    body: text,
    language: languageSchema.required(),
    psalmNumbering: psalmNumberingSchema,
    createdAt: text,
  }),
);
