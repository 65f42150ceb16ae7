import type { Storage } from '@notebook/client';
import { openDB, type IDBPDatabase } from 'idb';
import { IndexedDbArea, table, type Connect } from './IndexedDbArea.web';

export function createStorage(): Storage {
  let connection: Promise<IDBPDatabase> | null = null;
  const connect: Connect = () =>
    (connection ??= openDB('bible-study-notebook', 1, {
      upgrade: (database) => database.createObjectStore(table),
      // Safari drops connections while the page is in the background.
      terminated: () => (connection = null),
    }).catch((error) => {
      connection = null;
      throw error;
    }));
  const areas = new Map<string, Promise<IndexedDbArea>>();

  async function open(name: string) {
    const area = new IndexedDbArea(connect, name);
    await area.catchUp().catch((error) => {
      areas.delete(name);
      throw error;
    });
    // Before the replica's own listener, which adds what it has not handed over yet.
    addEventListener('pagehide', () => area.setAside([]));
    return area;
  }

  return {
    open(name) {
      if (!areas.has(name)) areas.set(name, open(name));
      return areas.get(name)!;
    },
  };
}
