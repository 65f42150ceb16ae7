import type { ReactNode } from 'react';
// Not through the feature's index, which would load the editor before the list is drawn.
import { useWarmSurface } from '@/features/editor/surface/useWarmSurface';
import { NotebookLayout } from '@/features/notebook';

export const unstable_settings = { anchor: 'index' };

export default function Layout(): ReactNode {
  useWarmSurface();
  return <NotebookLayout />;
}
