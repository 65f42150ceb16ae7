import type { Links } from '@notebook/client';

const appLaunchMs = 1500;

export const links: Links = {
  open: async (url) => (/^https?:/i.test(url) ? openTab(url) : openApp(url)),
  openInBrowser: async (url) => void openTab(url),
  isInstalled: async () => false,
  onAndroid: navigator.userAgent.includes('Android'),
};

function openTab(url: string): boolean {
  // With "noopener" the result is null even when the tab opens.
  const tab = window.open(url, '_blank');
  if (tab) tab.opener = null;
  return tab !== null;
}

/** A browser never says that no app took the link. The page keeping its focus says so. */
function openApp(url: string): Promise<boolean> {
  const abort = new AbortController();
  return new Promise<boolean>((resolve) => {
    window.addEventListener('blur', () => resolve(true), abort);
    document.addEventListener('visibilitychange', () => resolve(true), abort);
    setTimeout(resolve, appLaunchMs, false);
    location.assign(url);
  })
    .catch(() => false)
    .finally(() => abort.abort());
}
