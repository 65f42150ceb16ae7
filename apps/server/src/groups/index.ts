import type { NoteSharing } from '../documents';
import type { Subject } from '../Subject';

export const groups: Subject = { name: 'groups', order: 60, migrations: [] };

export const noteSharing: NoteSharing = {
  groupIdsOf: async () => new Map(),
  documentsWritten: async () => {},
  readAsMember: async () => null,
};
