import { timestampOf, type NewsLevel } from '@notebook/model';
import { sql } from 'kysely';
import type { Db } from '../../../foundations/db';
import { groupsJoinedBy } from '../../groups/feed/feedQueries';

/** In the order in which a notification names them. */
export const newsKinds = ['reply', 'post', 'prayer', 'answered', 'friend'] as const;
export type NewsKind = (typeof newsKinds)[number];

export interface News {
  kind: NewsKind;
  group_id: string | null;
  share_id: string | null;
  count: number;
}

/** After `since`, up to and including `until`. */
export interface Period {
  since: number;
  until: number;
}

export async function newsFor(db: Db, userId: string, period: Period): Promise<News[]> {
  const count = db.fn.countAll<number>().as('count');
  const place = ['events.kind', 'events.group_id', 'events.share_id'] as const;
  const inGroups = await groupNews(db, userId, period)
    .select([...place, count])
    .groupBy(place)
    .execute();
  const asked = await friendRequests(db, period)
    .select(count)
    .where('reached_id', '=', userId)
    .executeTakeFirstOrThrow();
  const friends: News = { kind: 'friend', group_id: null, share_id: null, count: asked.count };
  return friends.count > 0 ? [...inGroups, friends] : inGroups;
}

/** A subquery: everyone who may have news. */
export function peopleConcerned(db: Db, period: Period) {
  return db
    .selectFrom('memberships')
    .select('user_id')
    .where('group_id', 'in', db.selectFrom(groupEvents(db, period)).select('group_id'))
    .union(friendRequests(db, period).select('listeners.user_id'));
}

function within(column: string, { since, until }: Period) {
  return sql<boolean>`${sql.ref(column)} > ${timestampOf(since)} and ${sql.ref(column)} <= ${timestampOf(until)}`;
}

function hasBlocked(db: Db, blocker: string, blocked: string) {
  const block = db
    .selectFrom('blocks')
    .select('blocked_id')
    .whereRef('blocks.user_id', '=', sql.ref(blocker))
    .whereRef('blocks.blocked_id', '=', sql.ref(blocked));
  return sql<boolean>`exists ${block}`;
}

/** What happened in any group, or in one member's, and is still there to be seen. */
function groupEvents(db: Db, period: Period, memberId?: string) {
  const inScope = (column: string) =>
    memberId ? sql<boolean>`${sql.ref(column)} in ${groupsJoinedBy(db, memberId)}` : sql.lit(true);
  const kind = (name: NewsKind) => sql.lit(name).as('kind');
  const posts = db
    .selectFrom('shares')
    .select([kind('post'), 'group_id', sql<string | null>`id`.as('share_id')])
    .select([
      'owner_id as author_id',
      'owner_id as poster_id',
      'shared_seq as seq',
      'shared_at as at',
    ])
    .where('hidden', '=', 0)
    .where(within('shared_at', period))
    .where(inScope('group_id'));
  const replies = db
    .selectFrom('replies')
    .innerJoin('shares', 'shares.id', 'replies.share_id')
    .select([kind('reply'), 'replies.group_id', 'share_id'])
    .select(['author_id', 'owner_id as poster_id', 'replies.seq', 'created_at as at'])
    .where('hidden', '=', 0)
    .where(within('created_at', period))
    .where(inScope('replies.group_id'));
  const prayers = (name: NewsKind, column: 'created_at' | 'answered_at') =>
    db
      .selectFrom('prayers')
      .select([kind(name), 'group_id', sql<null>`null`.as('share_id')])
      .select(['author_id', 'author_id as poster_id', 'seq', sql.ref<string>(column).as('at')])
      .where('suspended', '=', 0)
      .where(within(column, period))
      .where(inScope('group_id'));
  return posts
    .unionAll(replies)
    .unionAll(prayers('prayer', 'created_at'))
    .unionAll(prayers('answered', 'answered_at'))
    .as('events');
}

/** The events that a member may see, has asked to hear of, and has not read. */
function groupNews(db: Db, userId: string, period: Period) {
  const level = sql<NewsLevel>`coalesce(news_levels.level, 'all')`;
  return db
    .selectFrom(groupEvents(db, period))
    .innerJoin('memberships', 'memberships.group_id', 'events.group_id')
    .innerJoin('groups', 'groups.id', 'events.group_id')
    .leftJoin('news_levels', (join) =>
      join
        .onRef('news_levels.group_id', '=', 'events.group_id')
        .on('news_levels.user_id', '=', userId),
    )
    .leftJoin('share_reads', (join) =>
      join
        .onRef('share_reads.share_id', '=', 'events.share_id')
        .on('share_reads.user_id', '=', userId),
    )
    .where('memberships.user_id', '=', userId)
    .where('groups.awaits', 'is', null)
    .whereRef('events.at', '>=', 'memberships.joined_at')
    .where('events.author_id', '!=', userId)
    .where('events.seq', '>', sql<number>`coalesce(share_reads.seen, 0)`)
    .where(({ not }) => not(hasBlocked(db, 'memberships.user_id', 'events.author_id')))
    .where(({ not }) => not(hasBlocked(db, 'memberships.user_id', 'events.poster_id')))
    .where((eb) => {
      const repliedEarlier = eb.exists(
        eb
          .selectFrom('replies as own')
          .select('own.id')
          .whereRef('own.share_id', '=', 'events.share_id')
          .whereRef('own.seq', '<', 'events.seq')
          .where('own.author_id', '=', userId),
      );
      const isToMe = eb.or([eb('events.poster_id', '=', userId), repliedEarlier]);
      return eb.or([
        eb.and([eb('events.kind', '!=', 'reply'), eb(level, '=', 'all')]),
        eb.and([eb('events.kind', '=', 'reply'), eb(level, '!=', 'none'), isToMe]),
      ]);
    });
}

function friendRequests(db: Db, period: Period) {
  return db
    .selectFrom('friend_requests')
    .innerJoin('listeners', 'listeners.user_id', 'friend_requests.reached_id')
    .where('listeners.friend_requests', '=', 1)
    .where('status', '=', 'pending')
    .where(within('created_at', period))
    .where(({ not }) => not(hasBlocked(db, 'reached_id', 'requester_id')))
    .where(({ not }) => not(hasBlocked(db, 'requester_id', 'reached_id')));
}
