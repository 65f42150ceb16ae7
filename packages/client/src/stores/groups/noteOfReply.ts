import {
  calendarDateOf,
  cleanText,
  noteLimits,
  noteSchema,
  numberingOf,
  timestampOf,
  type Note,
} from '@notebook/model';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { ReplyDraft } from './talk/WordsBox';

/** A reply that cannot be sent lives on as a private note. Keeping it twice makes one note. */
export function noteOfReply(
  { id, body, question }: ReplyDraft,
  { ports, preferences }: Pick<WorkspaceCore, 'ports' | 'preferences'>,
): Note {
  const now = ports.clock.now();
  const dates = { studyDate: calendarDateOf(now), updatedAt: timestampOf(now) };
  const blank = noteSchema.validate({
    id: `reply-${id}`,
    language: preferences.language,
    ...numberingOf(preferences.values),
    ...dates,
  });
  const title = cleanText(question?.text.slice(0, noteLimits.title) ?? '');
  return { ...blank.value, title, body };
}
