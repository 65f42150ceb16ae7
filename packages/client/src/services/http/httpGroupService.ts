import type { GroupService, SharePlace } from '../../ports';
import { path, type HttpApi } from './HttpApi';

function repliesPath({ groupId, shareId }: SharePlace, ...rest: string[]): string {
  return path('groups', groupId, 'shares', shareId, 'replies', ...rest);
}

export function httpGroupService(api: HttpApi): GroupService {
  return {
    community: () => api.request('GET', '/community'),
    create: (name, requestId) => api.request('POST', '/groups', { body: { name, requestId } }),
    preview: (inviteCode) => api.request('POST', '/groups/preview', { body: { inviteCode } }),
    join: (inviteCode) => api.request('POST', '/groups/join', { body: { inviteCode } }),
    rename: (id, name) => api.request('PATCH', path('groups', id), { body: { name } }),
    renewInviteCode: (id) => api.request('POST', path('groups', id, 'invite-code')),
    handOver: (id, userId) => api.request('PUT', path('groups', id, 'owner'), { body: { userId } }),
    confirmMembers: (id) => api.request('PUT', path('groups', id, 'confirmation')),
    delete: (id) => api.request('DELETE', path('groups', id)),
    roster: (id) => api.request('GET', path('groups', id, 'members')),
    removeMember: (id, userId) => api.request('DELETE', path('groups', id, 'members', userId)),
    invite: (id, userId) => api.request('PUT', path('groups', id, 'invitations', userId)),
    acceptInvitation: (id) => api.request('POST', path('groups', id, 'accept')),
    removeInvitation: (id, userId) =>
      api.request('DELETE', path('groups', id, 'invitations', userId)),
    feed: (id, after) => api.request('GET', path('groups', id, 'feed'), { query: { after } }),
    feedChanges: (id, after) =>
      api.request('GET', path('groups', id, 'changes'), { query: { after } }),
    markRead: (id, marks) => api.request('POST', path('groups', id, 'reads'), { body: { marks } }),
    removeNote: (id, noteId, authorId) =>
      api.request('DELETE', path('groups', id, 'notes', noteId), { query: { authorId } }),
    replies: (place, after) => api.request('GET', repliesPath(place), { query: { after } }),
    ownReplies: (after) => api.request('GET', '/replies', { query: { after } }),
    sendReply: (place, replyId, body) => api.request('PUT', repliesPath(place, replyId), { body }),
    deleteReply: (place, replyId) => api.request('DELETE', repliesPath(place, replyId)),
    setPlan: (id, plan) =>
      api.request(plan ? 'PUT' : 'DELETE', path('groups', id, 'plan'), {
        body: plan ?? undefined,
      }),
    followPlan: (id, planId) =>
      api.request('PUT', path('groups', id, 'plan', 'following'), { body: { planId } }),
    unfollowPlan: (id) => api.request('DELETE', path('groups', id, 'plan', 'following')),
    askFriend: (body) => api.request('POST', '/friends/requests', { body }),
    answerRequest: (requestId, answer) =>
      api.request('POST', path('friends', 'requests', requestId, answer)),
    withdrawRequest: (requestId) => api.request('DELETE', path('friends', 'requests', requestId)),
    removeFriend: (userId) => api.request('DELETE', path('friends', userId)),
    renewFriendCode: () => api.request('POST', '/friends/code'),
    setBlocked: (userId, blocked) =>
      api.request(blocked ? 'PUT' : 'DELETE', path('blocks', userId)),
    restoreBlock: (userId, body) =>
      api.request('POST', path('blocks', userId, 'restore'), { body }),
    report: (body) => api.request('POST', '/reports', { body }),
  };
}
