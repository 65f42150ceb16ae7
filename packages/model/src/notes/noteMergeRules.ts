import { mergeSet, mergeSetBy, takeLater, type FieldRules } from '../merge';
import { referenceKey } from '../scripture';
import { mergeBodies } from './conflicts/mergeConflicts';
import type { Note } from './note';

export const noteMergeRules: FieldRules<Note> = {
  // Whoever cleared the title had not seen the other one.
  title: (titles, localIsLater) => takeLater(titles, localIsLater) || titles.local || titles.remote,
  body: (_bodies, _localIsLater, notes) => mergeBodies(notes).text,
  speakerIds: mergeSet,
  tagIds: mergeSet,
  references: mergeSetBy(referenceKey),
  dismissedReferences: mergeSet,
};
