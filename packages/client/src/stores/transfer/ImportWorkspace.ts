import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { PhotoStore } from '../photos';
import type { SearchStores } from '../search';

export type ImportWorkspace = WorkspaceCore &
  Pick<SearchStores, 'searchables'> & { photos: PhotoStore };
