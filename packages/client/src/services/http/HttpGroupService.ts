import type { GroupService, SharePlace } from '../../ports';
import type { HttpApi } from './HttpApi';

type Calls = GroupService;

/** Ids can come from a link, so each is escaped to stay one segment of the path. */
function path(...segments: string[]): string {
  return `/${segments.map(encodeURIComponent).join('/')}`;
}

function repliesPath({ groupId, shareId }: SharePlace, ...rest: string[]): string {
  return path('groups', groupId, 'shares', shareId, 'replies', ...rest);
}

export class HttpGroupService implements GroupService {
  constructor(private readonly api: HttpApi) {}

  community: Calls['community'] = () => this.api.request('GET', '/community');

  create: Calls['create'] = (name) => this.api.request('POST', '/groups', { body: { name } });

  preview: Calls['preview'] = (inviteCode) =>
    this.api.request('POST', '/groups/preview', { body: { inviteCode } });

  join: Calls['join'] = (inviteCode) =>
    this.api.request('POST', '/groups/join', { body: { inviteCode } });

  rename: Calls['rename'] = (id, name) =>
    this.api.request('PATCH', path('groups', id), { body: { name } });

  renewInviteCode: Calls['renewInviteCode'] = (id) =>
    this.api.request('POST', path('groups', id, 'invite-code'));

  handOver: Calls['handOver'] = (id, userId) =>
    this.api.request('PUT', path('groups', id, 'owner'), { body: { userId } });

  confirmMembers: Calls['confirmMembers'] = (id) =>
    this.api.request('PUT', path('groups', id, 'confirmation'));

  delete: Calls['delete'] = (id) => this.api.request('DELETE', path('groups', id));

  roster: Calls['roster'] = (id) => this.api.request('GET', path('groups', id, 'members'));

  removeMember: Calls['removeMember'] = (id, userId) =>
    this.api.request('DELETE', path('groups', id, 'members', userId));

  invite: Calls['invite'] = (id, userId) =>
    this.api.request('PUT', path('groups', id, 'invitations', userId));

  acceptInvitation: Calls['acceptInvitation'] = (id) =>
    this.api.request('POST', path('groups', id, 'accept'));

  removeInvitation: Calls['removeInvitation'] = (id, userId) =>
    this.api.request('DELETE', path('groups', id, 'invitations', userId));

  feed: Calls['feed'] = (id, after) =>
    this.api.request('GET', path('groups', id, 'feed'), { query: { after } });

  feedChanges: Calls['feedChanges'] = (id, after) =>
    this.api.request('GET', path('groups', id, 'changes'), { query: { after } });

  markRead: Calls['markRead'] = (id, marks) =>
    this.api.request('POST', path('groups', id, 'reads'), { body: { marks } });

  removeNote: Calls['removeNote'] = (id, noteId, authorId) =>
    this.api.request('DELETE', path('groups', id, 'notes', noteId), { query: { authorId } });

  replies: Calls['replies'] = (place, after) =>
    this.api.request('GET', repliesPath(place), { query: { after } });

  ownReplies: Calls['ownReplies'] = (after) =>
    this.api.request('GET', '/replies', { query: { after } });

  sendReply: Calls['sendReply'] = (place, replyId, body) =>
    this.api.request('PUT', repliesPath(place, replyId), { body });

  deleteReply: Calls['deleteReply'] = (place, replyId) =>
    this.api.request('DELETE', repliesPath(place, replyId));

  setPlan: Calls['setPlan'] = (id, plan) =>
    this.api.request(plan ? 'PUT' : 'DELETE', path('groups', id, 'plan'), {
      body: plan ?? undefined,
    });

  followPlan: Calls['followPlan'] = (id, planId) =>
    this.api.request('PUT', path('groups', id, 'plan', 'following'), { body: { planId } });

  unfollowPlan: Calls['unfollowPlan'] = (id) =>
    this.api.request('DELETE', path('groups', id, 'plan', 'following'));

  askFriend: Calls['askFriend'] = (body) => this.api.request('POST', '/friends/requests', { body });

  answerRequest: Calls['answerRequest'] = (requestId, answer) =>
    this.api.request('POST', path('friends', 'requests', requestId, answer));

  withdrawRequest: Calls['withdrawRequest'] = (requestId) =>
    this.api.request('DELETE', path('friends', 'requests', requestId));

  removeFriend: Calls['removeFriend'] = (userId) =>
    this.api.request('DELETE', path('friends', userId));

  renewFriendCode: Calls['renewFriendCode'] = () => this.api.request('POST', '/friends/code');

  setBlocked: Calls['setBlocked'] = (userId, blocked) =>
    this.api.request(blocked ? 'PUT' : 'DELETE', path('blocks', userId));

  restoreBlock: Calls['restoreBlock'] = (userId, body) =>
    this.api.request('POST', path('blocks', userId, 'restore'), { body });

  report: Calls['report'] = (body) => this.api.request('POST', '/reports', { body });
}
