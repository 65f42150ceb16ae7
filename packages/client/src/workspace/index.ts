export * from './openWorkspace';
export * from './WorkspaceCore';
