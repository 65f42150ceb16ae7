import { createStorage } from './storage';

test("an area's files are its own, are replaced whole, and go when it is erased", async () => {
  const storage = createStorage();
  const [area, other] = [await storage.open('user-1'), await storage.open('user-2')];
  await area.files.write('a', Uint8Array.of(1, 2, 3));
  await area.files.write('a', Uint8Array.of(4));
  await area.files.write('b', Uint8Array.of(5));
  await other.files.write('a', Uint8Array.of(6));
  expect([...(await area.files.read('a'))]).toEqual([4]);
  expect((await area.files.show('a')).uri).toMatch(/^file:.*\/photos\/user-1\/a\.jpg$/);
  await expect(area.files.read('../user-2/a')).rejects.toThrow('Not the name');

  await area.files.remove('a');
  await area.files.remove('a');
  expect(await area.files.show('a')).toBeUndefined();
  await area.erase();
  expect(await area.files.read('b')).toBeUndefined();
  expect([...(await other.files.read('a'))]).toEqual([6]);
});
