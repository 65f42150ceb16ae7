import { jpegOf } from '@notebook/model/testing';
import { randomUUID } from 'node:crypto';
import { documentId, ownerDocuments, secret, type Scene } from './accessScene';

export const roles = ['owner', 'member', 'former', 'stranger', 'signedOut'] as const;

export interface Trial {
  /** For each of `roles`. */
  statuses: number[];
  /** Where the route has parameters. They name the owner's things. */
  path?(scene: Scene): string;
  body?(scene: Scene): object;
  /** The call leaves the scene unfit for the next caller when it succeeds. */
  spoils?: true;
}

const anyone = (status: number) => [status, status, status, status, status];
const signedIn = (status: number) => [status, status, status, status, 401];
const members = (status: number) => [status, status, 403, 403, 401];
const ownerOnly = (status: number, others = 403) => [status, others, others, others, 401];

const inGroup = (rest: string) => (scene: Scene) => scene.path + rest;
const onPrayer = (statuses: number[], rest: string) => ({
  statuses,
  path: inGroup(`/prayers/first${rest}`),
});
const newEmail = () => `${randomUUID()}@example.org`;
const password = 'a long test password';
const spoils = true;

/** Others may write under the owner's ids, since that only ever reaches their own account. */
function personalRoutes([collection, stored]: [string, object]): [string, Trial][] {
  const payload = JSON.parse(JSON.stringify(stored).replace(secret, 'overwritten'));
  const path = () => `/${collection}/${documentId}`;
  const op = ({ revs }: Scene) => ({ opId: randomUUID(), baseRev: revs[collection], head: null });
  const list: [string, Trial] =
    collection === 'noteVersions'
      ? [
          'GET /notes/:id/versions',
          { statuses: signedIn(200), path: () => '/notes/shared/versions' },
        ]
      : [
          `GET /${collection}`,
          { statuses: ownerOnly(200), path: ({ owner }) => `/${collection}?ownerId=${owner.id}` },
        ];
  const write = { statuses: signedIn(200), path };
  // A version needs its note, which the others lack.
  const statuses = collection === 'noteVersions' ? ownerOnly(200, 404) : write.statuses;
  return [
    list,
    [`GET /${collection}/:id`, { statuses: ownerOnly(200, 404), path }],
    [`PUT /${collection}/:id`, { statuses, path, body: (scene) => ({ ...op(scene), payload }) }],
    [`DELETE /${collection}/:id`, { ...write, body: op }],
  ];
}

/** Accounts in the scene have no password and no provider, and the server is set up for none. */
const accountRoutes: Record<string, Trial> = {
  'GET /auth/admission': { statuses: anyone(200) },
  'POST /auth/sign-up': { statuses: anyone(200), body: () => ({ email: newEmail(), password }) },
  'POST /auth/sign-in': {
    statuses: anyone(401),
    body: (s) => ({ email: s.owner.email, password }),
  },
  'GET /auth/session': { statuses: signedIn(200) },
  'POST /auth/sign-out': { statuses: signedIn(204), spoils },
  'POST /auth/sign-out-others': { statuses: signedIn(204) },
  'POST /auth/request-password-reset': {
    statuses: anyone(204),
    body: () => ({ email: newEmail() }),
  },
  'POST /auth/reset-password': {
    statuses: anyone(400),
    body: () => ({ token: 'guess', password }),
  },
  'GET /auth/reset-mails/:receipt': {
    statuses: anyone(200),
    path: () => `/auth/reset-mails/${randomUUID()}`,
  },
  'POST /auth/reset-link': { statuses: anyone(400), body: () => ({ token: 'guess' }) },
  'POST /auth/verify-email': { statuses: anyone(400), body: () => ({ token: 'guess' }) },
  'GET /auth/providers': { statuses: anyone(200) },
  'POST /auth/attempts': { statuses: anyone(400) },
  'POST /auth/provider-sign-in': { statuses: anyone(400) },
  'GET /auth/callback/:provider': { statuses: anyone(400), path: () => '/auth/callback/google' },
  'POST /auth/callback/:provider': { statuses: anyone(400), path: () => '/auth/callback/apple' },
  'PUT /account/password': { statuses: signedIn(200), body: () => ({ password }), spoils },
  'PUT /account/email': { statuses: signedIn(200), body: () => ({ email: newEmail() }), spoils },
  'POST /account/email/resend': { statuses: signedIn(204) },
  'GET /account/email/delivery': { statuses: signedIn(200) },
  'GET /account/proof': { statuses: signedIn(200) },
  'POST /account/proof': { statuses: signedIn(403), body: () => ({ currentPassword: password }) },
  'POST /account/methods': { statuses: signedIn(400) },
  'DELETE /account/methods/:method': {
    statuses: signedIn(409),
    path: () => '/account/methods/apple',
  },
  'PATCH /account': { statuses: signedIn(200), body: () => ({ displayName: 'Renamed' }) },
  'GET /account/export': { statuses: signedIn(200) },
  'DELETE /account': { statuses: signedIn(204), spoils },
};

const groupRoutes: Record<string, Trial> = {
  'GET /community': { statuses: signedIn(200) },
  'GET /groups': { statuses: signedIn(200) },
  'POST /groups': { statuses: signedIn(200), body: () => ({ name: 'Another' }) },
  'POST /groups/preview': { statuses: signedIn(200), body: ({ inviteCode }) => ({ inviteCode }) },
  'POST /groups/invitation': { statuses: anyone(200), body: ({ inviteCode }) => ({ inviteCode }) },
  'POST /groups/join': {
    statuses: signedIn(200),
    body: ({ inviteCode }) => ({ inviteCode }),
    spoils,
  },
  'GET /groups/:id': { statuses: members(200), path: inGroup('') },
  'PATCH /groups/:id': {
    statuses: ownerOnly(204),
    path: inGroup(''),
    body: () => ({ name: 'New' }),
  },
  'POST /groups/:id/invite-code': {
    statuses: ownerOnly(204),
    path: inGroup('/invite-code'),
    spoils,
  },
  'DELETE /groups/:id': { statuses: ownerOnly(204), path: inGroup(''), spoils },
  'GET /groups/:id/members': { statuses: members(200), path: inGroup('/members') },
  'DELETE /groups/:id/members/:userId': {
    statuses: ownerOnly(204),
    path: (s) => `${s.path}/members/${s.bystander.id}`,
    spoils,
  },
  'PUT /groups/:id/owner': {
    statuses: ownerOnly(204),
    path: inGroup('/owner'),
    body: (s) => ({ userId: s.bystander.id }),
    spoils,
  },
  'PUT /groups/:id/invitations/:userId': {
    statuses: ownerOnly(204),
    path: (s) => `${s.path}/invitations/${s.friend.id}`,
  },
  'DELETE /groups/:id/invitations/:userId': {
    statuses: ownerOnly(204),
    path: (s) => `${s.path}/invitations/${s.friend.id}`,
  },
  'POST /groups/:id/accept': { statuses: members(200), path: inGroup('/accept') },
  'PUT /groups/:id/notes/:noteId': {
    statuses: [204, 404, 403, 403, 401],
    path: inGroup('/notes/shared'),
  },
  'DELETE /groups/:id/notes/:noteId': {
    statuses: ownerOnly(204),
    path: inGroup('/notes/shared'),
    spoils,
  },
  'PUT /groups/:id/confirmation': { statuses: members(204), path: inGroup('/confirmation') },
  'PUT /notes/:id/withdrawal': {
    statuses: signedIn(204),
    path: () => '/notes/shared/withdrawal',
    spoils,
  },
  'DELETE /notes/:id/withdrawal': {
    statuses: signedIn(204),
    path: () => '/notes/shared/withdrawal',
  },
  'GET /replies': { statuses: signedIn(200) },
  'POST /shares/erase': { statuses: signedIn(204), body: () => ({ noteIds: ['shared'] }) },
  'GET /groups/:id/feed': { statuses: members(200), path: inGroup('/feed') },
  'GET /groups/:id/changes': { statuses: members(200), path: inGroup('/changes?after=0.0.0') },
  'POST /groups/:id/reads': {
    statuses: members(204),
    path: inGroup('/reads'),
    body: ({ note }) => ({ marks: [{ shareId: note.shareId, seen: note.activity }] }),
  },
  'GET /groups/:id/shares/:shareId/replies': {
    statuses: members(200),
    path: (s) => s.note.replies,
  },
  'PUT /groups/:id/shares/:shareId/replies/:replyId': {
    statuses: members(204),
    path: (s) => `${s.note.replies}/${randomUUID()}`,
    body: () => ({ body: 'Amen' }),
  },
  'GET /groups/:id/shares/:shareId/thread': {
    statuses: members(200),
    path: (s) => `${s.path}/shares/${s.note.shareId}/thread`,
  },
  'PATCH /groups/:id/shares/:shareId/replies/:replyId': {
    statuses: ownerOnly(204),
    path: (s) => `${s.note.replies}/first`,
    body: () => ({ body: 'Welcome, all', revision: 1 }),
  },
  'PUT /groups/:id/shares/:shareId/replies/:replyId/amen': {
    statuses: members(204),
    path: (s) => `${s.note.replies}/first/amen`,
  },
  'DELETE /groups/:id/shares/:shareId/replies/:replyId/amen': {
    statuses: members(204),
    path: (s) => `${s.note.replies}/first/amen`,
  },
  'PUT /groups/:id/pin': {
    statuses: ownerOnly(204),
    path: inGroup('/pin'),
    body: (s) => ({ shareId: s.note.shareId }),
  },
  'DELETE /groups/:id/pin': { statuses: ownerOnly(204), path: inGroup('/pin') },
  'GET /groups/:id/blocked-posts': { statuses: ownerOnly(200), path: inGroup('/blocked-posts') },
  'GET /prayers': { statuses: signedIn(200) },
  'GET /groups/:id/prayers': { statuses: members(200), path: inGroup('/prayers') },
  'PUT /groups/:id/prayers/:prayerId': {
    statuses: members(204),
    path: (s) => `${s.path}/prayers/${randomUUID()}`,
    body: () => ({ body: 'For work' }),
  },
  'PUT /groups/:id/prayers/:prayerId/updates/:updateId': {
    ...onPrayer(ownerOnly(204), '/updates/one'),
    body: () => ({ body: 'Clouds' }),
  },
  'PUT /groups/:id/prayers/:prayerId/confirmation': onPrayer(ownerOnly(204), '/confirmation'),
  'PUT /groups/:id/prayers/:prayerId/answered': onPrayer(ownerOnly(204), '/answered'),
  'DELETE /groups/:id/prayers/:prayerId/answered': onPrayer(ownerOnly(204), '/answered'),
  'PUT /groups/:id/prayers/:prayerId/prayed': onPrayer(members(204), '/prayed'),
  'DELETE /groups/:id/prayers/:prayerId/prayed': onPrayer(members(204), '/prayed'),
  'DELETE /groups/:id/prayers/:prayerId': onPrayer(ownerOnly(204), ''),
  'DELETE /groups/:id/shares/:shareId/replies/:replyId': {
    statuses: ownerOnly(204),
    path: (s) => `${s.note.replies}/first`,
  },
  'PUT /groups/:id/plan/following': {
    statuses: members(204),
    path: inGroup('/plan/following'),
    body: () => ({ planId: 'gospels' }),
  },
  'DELETE /groups/:id/plan/following': { statuses: members(204), path: inGroup('/plan/following') },
  'PUT /groups/:id/plan': {
    statuses: ownerOnly(204),
    path: inGroup('/plan'),
    body: () => ({ planId: 'gospels', startDate: '2027-02-01' }),
  },
  'DELETE /groups/:id/plan': { statuses: ownerOnly(204), path: inGroup('/plan') },
  'POST /reports': {
    statuses: members(204),
    body: ({ id, note }) => ({ kind: 'note', groupId: id, shareId: note.shareId, reason: 'spam' }),
  },
  'PUT /blocks/:userId': {
    statuses: [204, 204, 404, 404, 401],
    path: (s) => `/blocks/${s.bystander.id}`,
  },
  'POST /blocks/:userId/restore': {
    statuses: signedIn(204),
    path: (s) => `/blocks/${s.bystander.id}/restore`,
    body: () => ({}),
  },
  'DELETE /blocks/:userId': { statuses: signedIn(204), path: (s) => `/blocks/${s.bystander.id}` },
  'POST /friends/requests': { statuses: signedIn(200), body: () => ({ email: newEmail() }) },
  'POST /friends/requests/:id/decline': {
    statuses: ownerOnly(204, 404),
    path: (s) => `/friends/requests/${s.incomingId}/decline`,
    spoils,
  },
  'POST /friends/requests/:id/accept': {
    statuses: ownerOnly(204, 404),
    path: (s) => `/friends/requests/${s.incomingId}/accept`,
  },
  'DELETE /friends/requests/:id': {
    statuses: ownerOnly(204, 404),
    path: (s) => `/friends/requests/${s.outgoingId}`,
  },
  'DELETE /friends/:id': {
    statuses: ownerOnly(204, 404),
    path: (s) => `/friends/${s.friend.id}`,
    spoils,
  },
  'POST /friends/code': { statuses: signedIn(204) },
};

const notificationRoutes: Record<string, Trial> = {
  'GET /push-key': { statuses: signedIn(200) },
  'PUT /push-subscriptions': { statuses: signedIn(400) },
  'PUT /push-subscriptions/expo': {
    statuses: signedIn(204),
    body: () => ({ token: 'ExponentPushToken[a]' }),
  },
  'DELETE /push-subscriptions': { statuses: signedIn(204) },
  'GET /notification-settings': { statuses: signedIn(200) },
  'PATCH /notification-settings': {
    statuses: signedIn(204),
    body: () => ({ friendRequests: false }),
  },
  'PUT /groups/:id/notifications': {
    statuses: members(204),
    path: inGroup('/notifications'),
    body: () => ({ level: 'none' }),
  },
};

/** Every route of the API. */
export const accessTable: Record<string, Trial> = {
  'GET /health': { statuses: anyone(200) },
  'GET /openapi.json': { statuses: anyone(200) },
  'GET /contact': { statuses: anyone(200) },
  'GET /live': { statuses: anyone(426) },
  'GET /themes': { statuses: anyone(200) },
  'GET /themes/:id': { statuses: anyone(200), path: () => '/themes/hope' },
  'GET /plans': { statuses: anyone(200) },
  'GET /plans/:id': { statuses: anyone(200), path: () => '/plans/gospels' },
  'GET /attachments/:id': { statuses: [200, 200, 404, 404, 401], path: () => '/attachments/slide' },
  'PUT /attachments/:id': {
    statuses: signedIn(200),
    path: () => '/attachments/slide',
    body: () => jpegOf(),
    spoils,
  },
  'GET /storage': { statuses: signedIn(200) },
  'GET /storage/missing': { statuses: signedIn(200) },
  'GET /changes': { statuses: signedIn(200) },
  'POST /changes/known': {
    statuses: signedIn(200),
    body: ({ revs }) => ({ revs: Object.values(revs), opIds: [] }),
  },
  'POST /changes': {
    statuses: signedIn(200),
    body: ({ note }) => ({
      head: null,
      ops: [
        {
          opId: randomUUID(),
          collection: 'notes',
          docId: note.id,
          op: 'delete',
          baseRev: note.rev,
        },
      ],
    }),
    spoils,
  },
  ...Object.fromEntries(Object.entries(ownerDocuments).flatMap(personalRoutes)),
  ...groupRoutes,
  ...notificationRoutes,
  ...accountRoutes,
};
