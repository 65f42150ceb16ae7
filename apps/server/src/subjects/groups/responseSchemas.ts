import {
  askedQuestionSchema,
  groupPlanSchema,
  languageSchema,
  psalmNumberingSchema,
  referenceSchema,
} from '@notebook/model';
import type { Group, GroupNote, GroupPreview, Person, Prayer, Reply } from '@notebook/model';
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
  pinnedShareId: textOrNull,
  cursor: text,
  prayerVersion: text,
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
  asksQuestions: Joi.boolean(),
  partial: flag.optional(),
  replyCount: count,
  answeredBy: count,
  threadVersion: count,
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

function listChangesResponse(item: Joi.ObjectSchema) {
  return Joi.object({
    reset: flag,
    items: listOf(item),
    count,
    ids: listOf(text).optional(),
    cursor: text,
    more: flag,
  });
}

const words = {
  id: text,
  body: text,
  language: languageSchema.required(),
  psalmNumbering: psalmNumberingSchema,
  createdAt: text,
};
const sentReply = { ...words, question: askedQuestionSchema, revision: count };
const sentPrayer = { ...words, updates: listOf(Joi.object(words)), answeredAt: textOrNull };
const ownReply = Joi.object({ ...sentReply, groupId: text, shareId: text });
const ownPrayer = Joi.object({ ...sentPrayer, groupId: text });

export const ownRepliesResponse = pageResponse(ownReply);

export const ownPrayersResponse = pageResponse(ownPrayer);

export const exportedWords = {
  replies: listOf(ownReply.keys({ ownerId: text })),
  prayers: listOf(ownPrayer.keys({ ownerId: text })),
};

const reply = Joi.object<Reply, true>({
  ...sentReply,
  author: personResponse,
  position: count,
  amenCount: count,
  saidAmen: flag,
});

export const repliesResponse = pageResponse(reply);

export const threadResponse = listChangesResponse(reply);

export const prayersResponse = listChangesResponse(
  Joi.object<Prayer, true>({
    ...sentPrayer,
    author: personResponse,
    activity: count,
    prayedCount: count,
    prayed: flag,
    suspended: flag,
  }),
);
