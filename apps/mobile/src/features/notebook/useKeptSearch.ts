import { autorun } from 'mobx';
import { useEffect } from 'react';
import { useWorkspace } from '@/components/client';
import { acrossReload } from '@/platform/storage/acrossReload';

const key = 'search';

/** Kept out of the address, where proxies and the browser's history would see what was sought. */
export function useKeptSearch(): void {
  const { search } = useWorkspace();
  useEffect(() => {
    const kept = acrossReload?.getItem(key);
    if (kept) search.setText(kept);
    const stop = autorun(() => acrossReload?.setItem(key, search.text));
    return () => {
      stop();
      acrossReload?.removeItem(key);
    };
  }, [search]);
}
