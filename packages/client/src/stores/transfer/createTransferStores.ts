import type { WorkspaceCore } from '../../workspace/WorkspaceCore';

export type TransferStores = object;

export function createTransferStores(_workspace: WorkspaceCore): TransferStores {
  return {};
}
