import type { ImportWorkspace } from './ImportWorkspace';
import { ImportStore } from './ImportStore';

export interface TransferStores {
  importer: ImportStore;
}

// The readers and writers are large, so this folder imports them only with `import()`.
export function createTransferStores(workspace: ImportWorkspace): TransferStores {
  return { importer: new ImportStore(workspace) };
}
