import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { SearchStores } from '../search';

export type ReadingStores = object;

export function createReadingStores(_workspace: WorkspaceCore & SearchStores): ReadingStores {
  return {};
}
