import { expect, test } from 'vitest';
import { describeServer } from '../testing';

describeServer(
  'the log',
  (server) => {
    test('names routes and users, and holds no text, email or token', async () => {
      const user = await server().signUp({
        email: 'confided@example.org',
        password: 'confided words',
      });
      await user.write('/notes/a', { title: 'confided', body: 'confided' });
      await user.write('/notes/b', { theme: 'confided' });
      await user.get('/notes?after=confided');
      await user.get('/confided');
      await user.listen();
      const err = Object.assign(new Error('Rejected:\n    at confided'), {
        detail: 'confided',
        code: 'E1',
      });
      server().context.log.warn({ err }, 'Could not send');

      const log = server().logs.join('');
      for (const part of ['/api/notes/:id', user.id, 'E1', 'logOptions.test'])
        expect(log).toContain(part);
      for (const secret of ['confided', user.token]) expect(log).not.toContain(secret);
    });
  },
  { settings: { LOG_LEVEL: 'debug' } },
);
