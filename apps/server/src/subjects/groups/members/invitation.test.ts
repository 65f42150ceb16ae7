import { expect, test } from 'vitest';
import { describeServer } from '../../../testing';
import { addGroup, refused } from '../testing/people';

describeServer(
  'an invitation before sign-up',
  (server) => {
    test('gives the name alone, until the network has tried too many wrong codes', async () => {
      const { inviteCode } = await addGroup(server());
      const open = (inviteCode: string) => server().post('/groups/invitation', { inviteCode });
      expect((await open(inviteCode)).body).toEqual({ name: 'Wednesday group' });
      for (let tried = 0; tried < 300; tried++) {
        expect(await open('ABCD2345')).toMatchObject(refused(404, 'unknown-code'));
      }
      expect(await open(inviteCode)).toMatchObject(refused(429, 'rate-limited'));
    });
  },
  { settings: { RATE_LIMIT: 'on' } },
);
