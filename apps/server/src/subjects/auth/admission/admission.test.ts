import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { runCommand } from '../../../assembly/command/runCommand';
import { describeAccounts } from '../testing/describeAccounts';

describeAccounts('admission', (world) => {
  const withGoogle = async (sub: string, more = {}) => {
    const proof = await world.issuer.googleProof({ sub });
    const { body } = await world.server.post('/auth/provider-sign-in', { ...proof, ...more });
    return body;
  };
  const setPolicy = (SIGN_UP: string) => Object.assign(world.server.context.settings, { SIGN_UP });

  test('SIGN_UP holds for providers too, and never for those who have an account', async () => {
    setPolicy('open');
    const [member, stranger] = [randomUUID(), randomUUID()];
    const session = await withGoogle(member);
    const { inviteCode } = (await world.callerOf({ body: session }).post('/groups', { name: 'G' }))
      .body;

    setPolicy('closed');
    expect((await world.server.get('/auth/admission')).body.signUp).toBe('closed');
    await expect(world.server.signUp()).rejects.toThrow('sign-up-closed');
    expect((await withGoogle(stranger, { inviteCode })).code).toBe('sign-up-closed');
    expect((await withGoogle(member)).user.id).toBe(session.user.id);

    setPolicy('invited');
    expect((await withGoogle(stranger)).code).toBe('invite-needed');
    expect((await withGoogle(stranger, { inviteCode })).user.providers).toEqual(['google']);
  });

  test("a closed account's identity makes no other", async () => {
    setPolicy('open');
    const sub = randomUUID();
    const { user } = await withGoogle(sub);
    await runCommand(['close', user.id, '--yes'], world.server.environment);
    expect((await withGoogle(sub)).code).toBe('account-closed');
  });
});
