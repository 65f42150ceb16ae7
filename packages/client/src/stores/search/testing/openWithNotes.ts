import { noteSchema, type Note } from '@notebook/model';
import type { Ports } from '../../../ports';
import { openTestWorkspace } from '../../../testing';
import type { Workspace } from '../../../workspace';

/** Each note is newer than the one before. */
export async function openWithNotes(
  notes: Record<string, Partial<Note>>,
  ports?: Ports,
): Promise<Workspace> {
  const workspace = await openTestWorkspace(ports);
  Object.entries(notes).forEach(([id, fields], at) => {
    const updatedAt = new Date(Date.UTC(2020, 0, 1, 0, at)).toISOString();
    const note = noteSchema.validate({ id, updatedAt, ...fields }).value;
    workspace.replica.save('notes', note, { keepUpdatedAt: true });
  });
  return workspace;
}
