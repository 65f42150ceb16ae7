import type { Secrets, Storage } from '@notebook/client';

/** A browser has no keychain, so the token lies beside the notes it gives access to. */
export function createSecrets(storage: Storage): Secrets {
  const area = storage.open('secrets');
  return {
    read: async (key) => (await (await area).read([key]))[0] ?? null,
    write: async (key, value) => (await area).write([[key, value]]),
  };
}
