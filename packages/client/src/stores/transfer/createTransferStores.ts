import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import { ImportStore } from './ImportStore';

export interface TransferStores {
  importer: ImportStore;
}

// The readers and writers are large, so this folder imports them only with `import()`.
export function createTransferStores(workspace: WorkspaceCore): TransferStores {
  return { importer: new ImportStore(workspace) };
}
