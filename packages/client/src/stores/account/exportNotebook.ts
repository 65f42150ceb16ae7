import { calendarDateOf, exportFileName, timestampOf, userOf, writeExport } from '@notebook/model';
import type { ExportedCollection, User } from '@notebook/model';
import type { Workspace } from '../../workspace';
import { sentWords } from '../groups/sentWords';
import { lacksNotes } from '../transfer/lacksNotes';

export interface ExportFile {
  name: string;
  /** The JSON text in pieces: one string of ten years' notes would stall the screen. */
  parts: string[];
  /** Some notes have yet to reach this device. */
  isPartial: boolean;
}

const documentsPerPart = 100;

/** Everything on the device, unsent edits and replies included. Only sent replies need the network. */
export async function exportNotebook(
  { replica, preferences, community, ports, sync }: Workspace,
  user: User | null,
): Promise<ExportFile> {
  const isPartial = await lacksNotes({ sync });
  // Flushing moves open drafts into the replica. A full device is the best reason to go on.
  await replica.flush().catch(() => {});
  await replica.whenLoaded();
  const drafts = await community.unsentReplies();
  const task = ports.scheduler.start();

  async function* pagesOf(collection: ExportedCollection) {
    const documents = [...replica.all(collection), ...(collection === 'notes' ? drafts : [])];
    for (let start = 0; start < documents.length; start += documentsPerPart) {
      await task.pace();
      yield documents.slice(start, start + documentsPerPart);
    }
  }

  const sent = await sentWords(community.link);
  const now = ports.clock.now();
  const parts: string[] = [];
  const source = { user: user && userOf(user, preferences.values), exportedAt: timestampOf(now) };
  for await (const part of writeExport({ ...source, ...sent, pagesOf })) parts.push(part);
  return { name: exportFileName(calendarDateOf(now)), parts, isPartial };
}
