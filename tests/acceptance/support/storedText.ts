import type { Page } from '@playwright/test';
import Sqlite from 'better-sqlite3';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { RunningServer } from './RunningServer';

/** Every key and value that the browser keeps for the app. */
export function textOnDevice(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const settled = (request: IDBRequest) =>
      new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const found: unknown[] = [{ ...localStorage }, { ...sessionStorage }, document.cookie];
    for (const { name } of await indexedDB.databases()) {
      const database: IDBDatabase = await settled(indexedDB.open(name!));
      for (const table of database.objectStoreNames) {
        const store = database.transaction(table).objectStore(table);
        found.push(name, await Promise.all([store.getAllKeys(), store.getAll()].map(settled)));
      }
      database.close();
    }
    return JSON.stringify(found);
  });
}

/** Every row of every table in the server's database. */
export function textOnServer({ dataDir }: RunningServer): string {
  const file = readdirSync(dataDir).find((name) => /\.(sqlite|db)$/.test(name))!;
  const database = new Sqlite(join(dataDir, file), { readonly: true });
  const tables = database.prepare("select name from sqlite_schema where type = 'table'").all();
  const rows = tables.map(({ name }) => database.prepare(`select * from "${name}"`).all());
  database.close();
  return JSON.stringify(rows);
}
