import { DeviceSettings, openWorkspace } from '@notebook/client';
import { createTestPorts } from '@notebook/client/testing';
import { createMMKV } from 'react-native-mmkv';
import { createStorage } from './storage';

jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

test('an area asks MMKV to recover from a bad checksum, not to discard the file', async () => {
  await createStorage().open('user-1');
  expect(createMMKV).toHaveBeenCalledWith({ id: 'user-1', recoveryStrategy: 'recover-on-error' });
});

test('a scan pages through one prefix in key order, and sees later writes', async () => {
  const area = await createStorage().open('user-1');
  await area.write([
    ['notes/c', '3'],
    ['tags/a', 'x'],
    ['notes/a', '1'],
    ['notes/b', '2'],
  ]);

  expect(await area.scan('notes/', { limit: 2 })).toEqual([
    ['notes/a', '1'],
    ['notes/b', '2'],
  ]);
  await area.write([
    ['notes/c', null],
    ['notes/d', '4'],
  ]);
  expect(await area.scan('notes/', { after: 'notes/b' })).toEqual([['notes/d', '4']]);
});

test("erasing one account's area leaves another's", async () => {
  const storage = createStorage();
  const [first, second] = [await storage.open('user-1'), await storage.open('user-2')];
  await first.write([['note', 'mine']]);
  await second.write([['note', 'theirs']]);

  await first.erase();

  expect(await first.scan('')).toEqual([]);
  expect(await second.read(['note'])).toEqual(['theirs']);
});

test('a note typed on a phone is there at the next launch', async () => {
  const ports = createTestPorts({ storage: createStorage() });
  const launch = async () =>
    openWorkspace(ports, await DeviceSettings.open(ports), { userId: null, token: () => null });
  const before = await launch();
  const draft = before.notes.open(before.notes.create());
  draft.setBody('Oração e graça');
  ports.emit('background');
  await before.close();

  const after = await launch();
  await after.replica.whenLoaded();
  expect(after.replica.get('notes', draft.id).body).toBe('Oração e graça');
  await after.close();
});
