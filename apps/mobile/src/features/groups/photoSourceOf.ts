import type { SharedSource } from '@notebook/client';
import type { GroupNote } from '@notebook/model';

export function photoSourceOf({ groupId, id, author }: GroupNote): SharedSource {
  return { groupId, noteId: id, authorId: author.id };
}
