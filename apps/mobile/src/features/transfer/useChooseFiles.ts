import { useWorkspace } from '@/components/client';
import { pickFiles } from '@/platform/otherApps/pickFiles';

export function useChooseFiles(): () => void {
  const { importer } = useWorkspace();
  return () =>
    void pickFiles().then(
      (files) => importer.choose(files),
      () => importer.giveUp(),
    );
}
