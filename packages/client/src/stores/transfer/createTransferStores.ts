import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { PhotoStore } from '../photos';
import { ImportStore } from './ImportStore';

export interface TransferStores {
  importer: ImportStore;
}

// The readers and writers are large, so this folder imports them only with `import()`.
export function createTransferStores(
  workspace: WorkspaceCore & { photos: PhotoStore },
): TransferStores {
  return { importer: new ImportStore(workspace) };
}
