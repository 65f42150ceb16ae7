import { expect, type Page } from '@playwright/test';
import { EditorPage } from './EditorPage';
import type { RunningServer } from './RunningServer';
import { signIn } from './signIn';

const id = 'sermon';

/** Puts a note in a new account, and opens it by its link. */
export async function openNote(page: Page, server: RunningServer, fields: object = {}) {
  const account = await server.account();
  const updatedAt = '2027-01-03T10:00:00.000Z';
  await account.create('notes', [{ id, title: 'No condemnation', updatedAt, ...fields }]);
  await page.goto(`/notes/${id}`);
  await signIn(page);
  const editor = new EditorPage(page);
  await expect(editor.body).toBeVisible();

  async function current() {
    const { changes } = await account.call('GET', '/changes');
    return changes.findLast(({ docId }) => docId === id);
  }

  return {
    editor,
    account,
    /** The note as the server has it, or null once it is deleted. */
    stored: async () => (await current()).doc,
    /** As another device would. Null deletes it. */
    async changeElsewhere(changes: object | null) {
      const { rev, doc } = await current();
      await account.call(changes ? 'PUT' : 'DELETE', `/notes/${id}`, {
        opId: crypto.randomUUID(),
        baseRev: rev,
        head: null,
        ...(changes && { payload: { ...doc, ...changes, updatedAt: new Date().toISOString() } }),
      });
    },
  };
}
