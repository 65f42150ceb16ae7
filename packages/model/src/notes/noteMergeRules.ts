import { mergeSet, mergeSetBy, mergeText, takeLater, type FieldRules } from '../merge';
import { referenceKey } from '../scripture';
import type { Note } from './note';

export const noteMergeRules: FieldRules<Note> = {
  // Whoever cleared the title had not seen the other one.
  title: (titles, localIsLater) => takeLater(titles, localIsLater) || titles.local || titles.remote,
  body: mergeText,
  speakerIds: mergeSet,
  tagIds: mergeSet,
  references: mergeSetBy(referenceKey),
  dismissedReferences: mergeSet,
};
