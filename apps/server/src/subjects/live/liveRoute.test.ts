import { liveCloseCodes } from '@notebook/model';
import { once } from 'node:events';
import { expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { describeServer, TestCaller } from '../../testing';

describeServer('the live socket', (server) => {
  test("tells the owner's devices of a write, and nobody else", async () => {
    const [owner, other] = [await server().signUp(), await server().signUp()];
    const [phone, tablet, stranger] = await Promise.all([
      owner.listen(),
      owner.listen(),
      other.listen(),
    ]);
    await owner.write('/notes/a', { body: 'Private' });
    await expect
      .poll(() => [phone.messages, tablet.messages])
      .toMatchObject([[{ type: 'account' }], [{ type: 'account' }]]);
    expect(stranger.messages).toEqual([]);
  });

  test('says nothing of a transaction that was rolled back', async () => {
    const { transaction, live } = server().context;
    const user = await server().signUp();
    const { messages } = await user.listen();
    const failing = transaction(async (tx) => {
      live.publish(tx, [user.id], { type: 'account' });
      throw new Error('Refused');
    });
    await expect(failing).rejects.toThrow('Refused');
    await transaction(async (tx) => live.publish(tx, [user.id], { type: 'social' }));
    await expect.poll(() => messages).toEqual([{ type: 'social' }]);
  });

  test.each(['wrong', '\0', undefined])('closes on the token %j', async (token) => {
    const { closed } = await new TestCaller(server().url, token).listen();
    expect(await closed).toBe(liveCloseCodes.unauthorized);
  });

  test.each([String, JSON.stringify])(
    'also takes the token alone, bare or quoted (%#)',
    async (write) => {
      const { token } = await server().signUp();
      const socket = new WebSocket(`${server().url.replace('http', 'ws')}/api/live`);
      await once(socket, 'open');
      socket.send(write(token));
      expect(JSON.parse((await once(socket, 'message'))[0])).toEqual({ type: 'ready' });
    },
  );

  test('closes once its session has ended', async () => {
    const { transaction, live } = server().context;
    const user = await server().signUp();
    const { closed } = await user.listen();
    await transaction(async (tx) => {
      await tx.deleteFrom('sessions').where('user_id', '=', user.id).execute();
      live.sessionsEnded(tx, user.id);
    });
    expect(await closed).toBe(liveCloseCodes.unauthorized);
  });

  test('drops a device that sends a large message', async () => {
    const { socket } = await (await server().signUp()).listen();
    socket.send('x'.repeat(2000));
    await once(socket, 'close');
    expect((await server().get('/health')).status).toBe(200);
  });
});
