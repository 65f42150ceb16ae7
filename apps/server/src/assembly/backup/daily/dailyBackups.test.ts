import { dayInMs } from '@notebook/model';
import { jpegOf } from '@notebook/model/testing';
import { readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { sqliteFileIn } from '../../../foundations/db';
import { FolderStore } from '../../../foundations/files';
import { naming, startTestServer, storedIds, TestCaller } from '../../../testing';
import { runCommand } from '../../command/runCommand';
import { dailyBackupsIn, isBackupDue } from './dailyBackups';
import { makeDailyBackup } from './makeDailyBackup';

const slide = jpegOf(4, 3);
const day = (count: number) => Date.UTC(2027, 0, 1) + count * dayInMs;

async function start() {
  const server = await startTestServer();
  onTestFinished(server.close);
  const user = await server.signUp();
  await user.write('/notes/n', naming('a'));
  await user.put('/attachments/a', slide);
  const { settings } = server.context;
  return { server, user, settings, kept: () => dailyBackupsIn(settings.DATA_DIR) };
}

test("a daily backup shares a photo's file, and restores it after its account was deleted", async () => {
  const { server, user, settings, kept } = await start();
  expect(await makeDailyBackup(settings)).toContain('with 1 of 1 photos');
  const { folder } = kept()[0]!;
  const photos = join(folder, 'photos', user.id);
  expect(statSync(join(photos, readdirSync(photos)[0]!)).nlink).toBe(2);
  expect(await runCommand(['status'], server.environment)).toContain(folder);

  await user.delete('/account');
  await server.app.close();
  await runCommand(['restore', folder], server.environment);
  const restored = await server.startInstance();
  const { email, password } = user;
  const { token } = (await restored.post('/auth/sign-in', { email, password })).body;
  expect((await new TestCaller(restored.url, token).get('/attachments/a')).body).toEqual(slide);
});

test('one is due each day, and a deleted account leaves them within the week', async () => {
  const { user, settings, kept } = await start();
  const holders = async () => {
    const found = kept().map(({ folder }) => storedIds(new FolderStore(folder), user.id));
    return (await Promise.all(found)).flat().length;
  };
  await makeDailyBackup(settings, day(0));
  await user.delete('/account');
  expect([-1, 0.9, 1].map((at) => isBackupDue(settings.DATA_DIR, day(at)))).toEqual([
    true,
    false,
    true,
  ]);
  for (let at = 1; at <= 6; at++) await makeDailyBackup(settings, day(at));
  expect([kept().length, await holders()]).toEqual([7, 1]);
  await makeDailyBackup(settings, day(7));
  expect([kept().length, await holders()]).toEqual([7, 0]);
});

test('neither a full disk nor a damaged database costs the last good backup', async () => {
  const { server, settings } = await start();
  await makeDailyBackup(settings, day(0));
  await server.app.close();
  await expect(makeDailyBackup({ ...settings, DISK_RESERVE_MB: 1e9 }, day(30))).rejects.toThrow(
    'no room',
  );
  writeFileSync(sqliteFileIn(settings.DATA_DIR), 'Damaged');
  await expect(makeDailyBackup(settings, day(30))).rejects.toThrow('not a database');
  expect(readdirSync(join(settings.DATA_DIR, 'backups'))).toEqual(['.lock', '2027-01-01T000000Z']);
});
