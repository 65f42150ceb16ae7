import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { CommunityStore } from '../groups';
import { ListStore } from '../lists';
import { ThemeStore } from '../themes';
import { AlertStore } from './AlertStore';
import { PlanLibrary } from './PlanLibrary';
import { ReadingPrompt } from './ReadingPrompt';
import { ReadingStore } from './ReadingStore';

export interface ReadingStores {
  reading: ReadingStore;
  readingPrompt: ReadingPrompt;
  alerts: AlertStore;
  themes: ThemeStore;
  lists: ListStore;
}

export function createReadingStores(
  workspace: WorkspaceCore,
  community: CommunityStore,
): ReadingStores {
  const { replica, ports } = workspace;
  const reading = new ReadingStore(new PlanLibrary(replica, ports), replica, ports, (planId) => {
    const group = community.groupReading(planId);
    return group && { id: group.id, name: group.name, startDate: group.plan!.startDate };
  });
  workspace.onClose(reading.library.keepPlansWithProgress());
  const lists = new ListStore(replica, ports);
  return {
    reading,
    readingPrompt: new ReadingPrompt(workspace, reading),
    alerts: new AlertStore(workspace, reading),
    themes: new ThemeStore(workspace, lists),
    lists,
  };
}
