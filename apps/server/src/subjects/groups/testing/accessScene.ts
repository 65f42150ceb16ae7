import { writePhotoLine } from '@notebook/model';
import { jpegOf } from '@notebook/model/testing';
import { randomUUID } from 'node:crypto';
import type { TestServer } from '../../../testing';
import { addGroup, addPerson, befriend, communityOf, share } from './people';

/** In the owner's documents, and never to be seen by anyone else. */
export const secret = 'for-the-owner-alone';

export const ownerDocuments = {
  tags: { name: secret },
  speakers: { name: secret },
  series: { name: secret },
  templates: { name: secret },
  notes: { title: secret },
  noteVersions: { noteId: 'shared', body: secret, reason: 'sitting' },
  lists: { name: secret },
  customPlans: { title: secret, bookCodes: ['ROM'], dayCount: 16 },
  planProgress: { planId: secret, startedAt: '2027-01-04' },
  savedThemes: { themeId: secret },
  preferences: { customUrlTemplate: `https://example.org/${secret}/{book}/{chapter}` },
};

export const documentId = 'me';

/**
 * A group with a plan, a shared note with a photo, a reply and a prayer request, all its owner's. The owner also has one of each
 * personal document, a friend who is invited, a request received and a request sent.
 */
export async function setScene(server: TestServer) {
  const { id, path, owner, members } = await addGroup(server, 3);
  const [member, former, bystander] = members;
  const [stranger, friend, asker] = await Promise.all([1, 2, 3].map(() => addPerson(server)));
  const ops = Object.entries(ownerDocuments).map(([collection, payload]) => ({
    opId: randomUUID(),
    collection,
    docId: documentId,
    op: 'upsert',
    baseRev: null,
    payload,
  }));
  const body = writePhotoLine({ id: 'slide', width: 4, height: 3 });
  const note = await share(owner, id, { body, tagIds: [secret] }, 'shared');
  const [written] = await Promise.all([
    owner.post('/changes', { head: null, ops }),
    owner.put('/attachments/slide', jpegOf()),
    owner.put(`${note.replies}/first`, { body: 'Welcome' }),
    owner.put(`${path}/prayers/first`, { body: 'For rain' }),
    owner.put(`${path}/plan`, { planId: 'gospels', startDate: '2027-01-04' }),
    owner.delete(`${path}/members/${former!.id}`),
    befriend(owner, friend!).then(() => owner.put(`${path}/invitations/${friend!.id}`)),
    asker!.post('/friends/requests', { email: owner.email }),
    owner.post('/friends/requests', { email: 'nobody@example.org' }),
  ]);
  const { incoming, outgoing, groups } = await communityOf(owner);
  return {
    callers: { owner, member: member!, former: former!, stranger: stranger!, signedOut: server },
    id,
    path,
    note,
    owner,
    bystander: bystander!,
    friend: friend!,
    inviteCode: groups.find((group: any) => group.id === id).inviteCode,
    incomingId: incoming[0].id,
    outgoingId: outgoing[0].id,
    revs: Object.fromEntries(ops.map((op, at) => [op.collection, written.body.results[at].rev])),
  };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;
