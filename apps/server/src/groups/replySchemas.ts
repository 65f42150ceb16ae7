import { groupPlanSchema, languageSchema, referenceSchema } from '@notebook/model';
import type { Group, GroupNote, GroupPreview, Person, Reply } from '@notebook/model';
import Joi from 'joi';
import { count, flag, listOf, pageReply, text, textOrNull } from '../http/replyParts';

const textOrEmpty = text.allow('');

export const personReply = Joi.object<Person, true>({
  id: text,
  displayName: textOrEmpty,
}).required();

export const groupReply = Joi.object<Group, true>({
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
});

export const groupsReply = pageReply(groupReply);

export const previewReply = Joi.object<GroupPreview, true>({
  name: text,
  ownerName: textOrEmpty,
  memberCount: count,
  joinedId: textOrNull,
});

const member = (personReply as Joi.ObjectSchema).keys({
  role: text.valid('owner', 'member'),
  joinedAt: text,
  chaptersRead: count.allow(null),
});

export const rosterReply = Joi.object({ members: listOf(member), invited: listOf(personReply) });

const groupNote = Joi.object<GroupNote, true>({
  id: text,
  author: personReply,
  title: textOrEmpty,
  body: textOrEmpty,
  language: languageSchema.required(),
  studyDate: text,
  speakers: listOf(text),
  references: listOf(referenceSchema),
  dismissedReferences: listOf(text),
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

export const feedReply = pageReply(groupNote).keys({ cursor: text });

export const feedChangesReply = Joi.object({
  group: groupReply.required(),
  reset: flag,
  items: listOf(groupNote),
  removedShareIds: listOf(text),
  reads: listOf(Joi.object({ shareId: text, seen: count })),
  cursor: text,
  more: flag,
});

export const ownRepliesReply = listOf(
  Joi.object({
    id: text,
    ownerId: text,
    groupId: text,
    shareId: text,
    body: text,
    language: languageSchema.required(),
    createdAt: text,
  }),
);

export const repliesReply = pageReply(
  Joi.object<Reply, true>({
    id: text,
    author: personReply,
    body: text,
    language: languageSchema.required(),
    createdAt: text,
  }),
);
