import * as SecureStore from 'expo-secure-store';
import { MemoryStorage } from '@notebook/client/testing';
import { createSecrets } from './secrets';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

test("a token goes to this device's secure store and nowhere else, until it is removed", async () => {
  const storage = new MemoryStorage();
  const secrets = createSecrets(storage);

  await secrets.write('session', 'token');
  expect(await secrets.read('session')).toBe('token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: 'this device only',
  });
  expect(storage.areas.size).toBe(0);

  await secrets.write('session', null);
  expect(await secrets.read('session')).toBeNull();
});
