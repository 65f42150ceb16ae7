import Joi from 'joi';
import { calendarDateSchema, type CalendarDate, type Timestamp } from '../calendar';
import { idSchema } from '../documents/personalDocument';
import { customPlanSchema, type CustomPlan } from '../plans';
import { textSchema } from '../text';

export const groupLimits = {
  name: 60,
  members: 2000,
  groupsPerPerson: 200,
  notesPerMember: 10_000,
} as const;

/** All that one person learns of another. `displayName` is empty until they choose one. */
export interface Person {
  id: string;
  displayName: string;
}

export interface GroupPlan {
  planId: string;
  startDate: CalendarDate;
  /** The owner's own plan, which members copy on joining it. Null for a bundled plan. */
  custom: CustomPlan | null;
}

/** A group as one of its members sees it. */
export interface Group {
  id: string;
  /** Two friends share through a `pair`: a group with no name, no owner and no code. */
  kind: 'group' | 'pair';
  name: string;
  ownerId: string | null;
  /** Only the owner is told. */
  inviteCode: string | null;
  createdAt: Timestamp;
  memberCount: number;
  plan: GroupPlan | null;
  followsPlan: boolean;
  /** After a restore the group shows nothing. This is who has yet to confirm its members. */
  awaits: 'you' | 'owner' | 'friend' | 'operator' | null;
  /** Differs from the cursor of a cached feed when there are changes to fetch. */
  cursor: string;
  /** Changes whenever the member list may have. */
  rosterVersion: string;
  /** Changes whenever the prayer requests may have. */
  prayerVersion: string;
  /** The post at the top of the feed. It may have left the group since. */
  pinnedShareId: string | null;
}

export interface NewGroup {
  name: string;
  /** The same one again makes no second group. */
  requestId?: string;
}

export interface Member extends Person {
  role: 'owner' | 'member';
  joinedAt: Timestamp;
  /** Null unless both this member and the reader have joined the group's plan. */
  chaptersRead: number | null;
}

export interface Roster {
  /** The longest-standing first. */
  members: Member[];
  /** Friends who have yet to answer. Only the owner is told. */
  invited: Person[];
}

/** What someone who holds a code is told before they join. */
export interface GroupPreview {
  name: string;
  ownerName: string;
  memberCount: number;
  /** The group's id, for someone who already belongs to it. */
  joinedId: string | null;
}

export interface Invitation {
  groupId: string;
  groupName: string;
  from: Person;
}

export const groupNameSchema = textSchema(groupLimits.name).trim();

export const groupPlanSchema = Joi.object<GroupPlan>({
  planId: idSchema.required(),
  startDate: calendarDateSchema.required(),
  custom: customPlanSchema.custom(barePlan).allow(null).default(null),
});

/** Members are sent the plan, so nothing else that the owner's document holds is let in. */
function barePlan(plan: CustomPlan) {
  const { id, updatedAt, title, bookCodes, bookSets, canonSize, dayCount, restDays } = plan;
  const extras = { ...(bookSets && { bookSets }), ...(restDays && { restDays }) };
  return { id, updatedAt, title, bookCodes, canonSize, dayCount, ...extras };
}
