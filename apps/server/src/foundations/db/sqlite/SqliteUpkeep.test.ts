import { readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../testing';
import { sqliteFileIn } from '../openDatabase';

test('deleted text is in none of the files once the journal is emptied', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const file = sqliteFileIn(server.environment.DATA_DIR);
  const onDisk = () =>
    [file, `${file}-wal`].some((part) => readFileSync(part).includes('confided'));
  const user = await server.signUp();
  const { rev } = (await user.write('/notes/a', { body: 'confided '.repeat(5000) })).body;
  await user.write('/notes/a', null, rev);
  expect(onDisk()).toBe(true);
  await expect.poll(() => (server.context.eraseDeleted(), onDisk())).toBe(false);
  expect((await user.write('/notes/b', {})).body.applied).toBe(true);
});
