import { fitNoteText, fitsNote, timestampOf, titleOfPart, type Note } from '@notebook/model';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';

/** Brings a note within its limits without losing a character. Returns the second note, if any. */
export function continueElsewhere(
  { replica, ports }: Pick<WorkspaceCore, 'replica' | 'ports'>,
  note: Note,
): string | undefined {
  if (fitsNote(note.title, note.body)) return undefined;
  const { title, bodies } = fitNoteText(note.title, note.body);
  const [body, ...rest] = bodies;
  const createdAt = timestampOf(ports.clock.now());
  const [secondId] = rest.map((text, index) => {
    const part = { title: titleOfPart(title, index + 2), body: text };
    // The parts are stored before the note is shortened, so a kill can leave them made already.
    const made = replica.all('notes').find((it) => it.title === part.title && it.body === text);
    const id = made?.id ?? ports.newId();
    if (!made) replica.save('notes', { ...note, ...part, id, createdAt, pinned: false });
    replica.setNotice('notes', id, { kind: 'split', otherId: note.id });
    return id;
  });
  replica.save('notes', { ...note, title, body });
  if (secondId) replica.setNotice('notes', note.id, { kind: 'split', otherId: secondId });
  return secondId;
}
