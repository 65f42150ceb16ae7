import { expect, test } from 'vitest';
import { createTestPorts } from '../../testing';
import { CrashLog } from './CrashLog';

async function logOf(thrown) {
  const log = new CrashLog(createTestPorts());
  await log.record(thrown);
  return (await log.read())[0].replace(/^\S+ /, '');
}

test('a crash keeps its kind and its place, and nothing of its message', async () => {
  const log = await logOf(new TypeError('Cannot read "my secret\n    at prayer (secret.js:3:16)"'));
  expect(log).toMatch(/^TypeError\n {2}\S+ CrashLog\.test\.ts:\d+:\d+/);
  expect(log).not.toContain('secret');
});

test('whatever else is thrown leaves only its type', async () => {
  expect(await logOf('my secret')).toBe('Thrown string');
  expect(await logOf({ body: 'my secret' })).toBe('Thrown object');
});

test.each([
  [
    'Hermes',
    '    at save (address at /data/Reader/main.jsbundle:1:5120)',
    'save main.jsbundle:1:5120',
  ],
  ['Safari', 'save@https://notes.example.org/js/entry-3f.js:12:80', 'save entry-3f.js:12:80'],
  ['Chromium', '    at https://notes.example.org/js/entry-3f.js:12:80', '? entry-3f.js:12:80'],
])('a frame from %s loses its folders and its host', async (_engine, frame, kept) => {
  const stack = `a line of a note, at 10:30:15\n${frame}`;
  expect(await logOf(Object.assign(new Error(), { stack }))).toBe(`Error\n  ${kept}`);
});

test('the newest twenty are kept, until they are cleared', async () => {
  let now = 0;
  const log = new CrashLog(createTestPorts({ clock: { now: () => (now += 1000) } }));
  for (let count = 0; count < 25; count++) await log.record(new Error());
  const crashes = await log.read();
  expect(crashes).toHaveLength(20);
  expect(crashes[0]).toContain('00:00:25');
  await log.clear();
  expect(await log.read()).toEqual([]);
});
