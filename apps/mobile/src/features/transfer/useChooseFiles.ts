import { useWorkspace } from '@/components/client';
import { pickFiles, pickFolder } from '@/platform/otherApps/pickFiles';

export function useChooseFiles(what: 'files' | 'folder' = 'files'): () => void {
  const { importer } = useWorkspace();
  const pick = what === 'folder' ? pickFolder : pickFiles;
  return () =>
    void pick().then(
      (files) => importer.choose(files),
      () => importer.giveUp(),
    );
}
