export { NotFoundScreen } from './NotFoundScreen';
export { RootLayout } from './RootLayout';
export { TabsLayout } from './TabsLayout';
export { WorkspaceLayout } from './WorkspaceLayout';
export { LastPlaceProvider, ToLastPlace } from './lastPlace';
