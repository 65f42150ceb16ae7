import { withNoteIdsBlanked, withPhotosBlanked } from '@notebook/model';

/** A note's text without the addresses of its photos and links. Nothing has moved. */
export function searchedBody(body: string): string {
  return withNoteIdsBlanked(withPhotosBlanked(body));
}
