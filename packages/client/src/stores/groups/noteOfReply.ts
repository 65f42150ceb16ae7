import { calendarDateOf, noteSchema, numberingOf, timestampOf, type Note } from '@notebook/model';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { ReplyDraft } from './group/Thread';

/** A reply that cannot be sent lives on as a private note. Keeping it twice makes one note. */
export function noteOfReply(
  { id, body }: ReplyDraft,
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
  return { ...blank.value, body };
}
