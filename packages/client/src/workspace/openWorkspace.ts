import type { Ports } from '../ports';
import { Replica } from '../replica';
import { createGroupStores, type GroupStores } from '../stores/groups';
import { LabelStore } from '../stores/labels';
import { NotebookStore } from '../stores/notebook/NotebookStore';
import { createNoteStores, type NoteStores } from '../stores/notes';
import { PhotoStore } from '../stores/photos';
import { PreferencesStore, type DeviceSettings } from '../stores/preferences';
import { createReadingStores, type ReadingStores } from '../stores/reading';
import { BibleLinks } from '../stores/scripture';
import { createSearchStores, type SearchStores } from '../stores/search';
import { SeriesParts } from '../stores/series';
import { createTransferStores, type TransferStores } from '../stores/transfer';
import { SyncEngine } from '../sync';
import type { Owner, WorkspaceCore } from './WorkspaceCore';

/** All that one owner has on this device. */
export type Workspace = WorkspaceCore &
  NoteStores &
  GroupStores &
  SearchStores &
  ReadingStores &
  TransferStores & { photos: PhotoStore; seriesParts: SeriesParts; close(): Promise<void> };

export function areaNameOf(userId: string | null): string {
  return userId === null ? 'no-account' : `user-${userId}`;
}

export async function openWorkspace(
  ports: Ports,
  device: DeviceSettings,
  owner: Owner,
): Promise<Workspace> {
  const area = await ports.storage.open(areaNameOf(owner.userId));
  const replica = await Replica.open(area, ports);
  const service = owner.userId === null ? null : ports.services.sync(owner.token);
  const sync = new SyncEngine(replica, service, ports);
  const preferences = new PreferencesStore(replica, device);
  const releases: (() => void | Promise<void>)[] = [];
  const core: WorkspaceCore = {
    ...owner,
    ports,
    area,
    replica,
    notebook: new NotebookStore(replica),
    sync,
    device,
    preferences,
    tags: new LabelStore('tags', replica, ports),
    speakers: new LabelStore('speakers', replica, ports),
    series: new LabelStore('series', replica, ports),
    bibleLinks: new BibleLinks(ports.links, preferences, device),
    onClose: (release) => releases.push(release),
  };
  const photos = new PhotoStore(core);
  const notes = createNoteStores({ ...core, photos });
  const groups = createGroupStores({ ...core, ...notes });
  const search = createSearchStores({ ...core, ...groups });
  const seriesParts = new SeriesParts({ ...core, ...notes, ...search });
  const reading = createReadingStores({ ...core, ...search }, groups.community);
  const transfer = createTransferStores({ ...core, ...search, photos });
  core.onClose(
    ports.lifecycle.subscribe((event) => event === 'background' && replica.prepareToEnd()),
  );
  sync.start();
  // The list needs none of the links that this builds.
  core.onClose(ports.clock.after(0, () => void core.bibleLinks.findInstalledApps()));

  async function close() {
    sync.stop();
    replica.flushDrafts();
    for (const release of releases.splice(0)) await release();
    await replica.close();
  }

  return {
    ...core,
    ...notes,
    ...groups,
    ...search,
    ...reading,
    ...transfer,
    photos,
    seriesParts,
    close,
  };
}
