import type { ReactNode } from 'react';
// Not through the feature's index, which would load a note's screen before the list is drawn.
import { EditorHost } from '@/features/editor/surface/EditorHost';
import { NotebookLayout } from '@/features/notebook';

export const unstable_settings = { anchor: 'index' };

export default function Layout(): ReactNode {
  return (
    <EditorHost>
      <NotebookLayout />
    </EditorHost>
  );
}
