import type { Secrets, Storage } from '@notebook/client';
import * as SecureStore from 'expo-secure-store';

// A token restored onto another phone would arrive without the notes it belongs with.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createSecrets(_storage: Storage): Secrets {
  return {
    read: (key) => SecureStore.getItemAsync(key, options),
    write: (key, value) =>
      value === null
        ? SecureStore.deleteItemAsync(key, options)
        : SecureStore.setItemAsync(key, value, options),
  };
}
