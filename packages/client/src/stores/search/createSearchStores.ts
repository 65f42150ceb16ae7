import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { GroupStores } from '../groups';

export type SearchStores = object;

export function createSearchStores(_workspace: WorkspaceCore & GroupStores): SearchStores {
  return {};
}
