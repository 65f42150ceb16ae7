import type { Client, Workspace } from '@notebook/client';
import { createContext, useContext } from 'react';

export const ClientContext = createContext<Client | null>(null);
export const WorkspaceContext = createContext<Workspace | null>(null);

export function useClient(): Client {
  const client = useContext(ClientContext);
  if (!client) throw new Error('The client is not open yet');
  return client;
}

/** The stores of whoever is using the app. Only for screens behind Sign-in. */
export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error('This screen needs a workspace');
  return workspace;
}
