import type { ListQuery } from '@notebook/model';
import type { GroupService, SharePlace } from '../../ports';
import { path, type HttpApi } from './HttpApi';

function repliesPath({ groupId, shareId }: SharePlace, ...rest: string[]): string {
  return path('groups', groupId, 'shares', shareId, 'replies', ...rest);
}

function prayersPath(groupId: string, ...rest: string[]): string {
  return path('groups', groupId, 'prayers', ...rest);
}

function since({ after, ids }: ListQuery) {
  return { query: { after, ids: ids?.toString() } };
}

export function httpGroupService(api: HttpApi): GroupService {
  return {
    community: () => api.request('GET', '/community'),
    create: (name, requestId) => api.request('POST', '/groups', { body: { name, requestId } }),
    invitation: (inviteCode) => api.request('POST', '/groups/invitation', { body: { inviteCode } }),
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
    feed: (id, after, longest) =>
      api.request('GET', path('groups', id, 'feed'), { query: { after, longest } }),
    wholeNote: (id, shareId) =>
      api.request('GET', path('groups', id, 'feed'), { query: { shareId } }),
    feedChanges: (id, after, longest) =>
      api.request('GET', path('groups', id, 'changes'), { query: { after, longest } }),
    markRead: (id, marks) => api.request('POST', path('groups', id, 'reads'), { body: { marks } }),
    removeNote: (id, noteId, authorId) =>
      api.request('DELETE', path('groups', id, 'notes', noteId), { query: { authorId } }),
    blockedPosts: (id, after) =>
      api.request('GET', path('groups', id, 'blocked-posts'), { query: { after } }),
    pin: (id, shareId) =>
      api.request(shareId ? 'PUT' : 'DELETE', path('groups', id, 'pin'), {
        body: shareId ? { shareId } : undefined,
      }),
    thread: ({ groupId, shareId }, query) =>
      api.request('GET', path('groups', groupId, 'shares', shareId, 'thread'), since(query)),
    ownReplies: (after) => api.request('GET', '/replies', { query: { after } }),
    sendReply: (place, replyId, body) => api.request('PUT', repliesPath(place, replyId), { body }),
    deleteReply: (place, replyId) => api.request('DELETE', repliesPath(place, replyId)),
    editReply: (place, replyId, body) =>
      api.request('PATCH', repliesPath(place, replyId), { body }),
    setAmen: (place, replyId, on) =>
      api.request(on ? 'PUT' : 'DELETE', repliesPath(place, replyId, 'amen')),
    prayers: (id, query) => api.request('GET', prayersPath(id), since(query)),
    ownPrayers: (after) => api.request('GET', '/prayers', { query: { after } }),
    askForPrayer: (id, prayerId, body) => api.request('PUT', prayersPath(id, prayerId), { body }),
    updatePrayer: (id, prayerId, updateId, body) =>
      api.request('PUT', prayersPath(id, prayerId, 'updates', updateId), { body }),
    markPrayer: (id, prayerId, mark, on) =>
      api.request(on ? 'PUT' : 'DELETE', prayersPath(id, prayerId, mark)),
    deletePrayer: (id, prayerId) => api.request('DELETE', prayersPath(id, prayerId)),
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
