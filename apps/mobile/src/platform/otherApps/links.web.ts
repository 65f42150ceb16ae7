import type { Links } from '@notebook/client';
import { bibleAppSchemes } from '@notebook/model';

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

async function openApp(url: string): Promise<boolean> {
  const { userAgent, maxTouchPoints } = navigator;
  // Tablets pass themselves off as desktops, but for their touch points.
  const onDesktop = maxTouchPoints === 0 || userAgent.includes('Windows');
  // Phones open apps only from the page itself, and the security policy frames only known apps.
  if (!onDesktop || !bibleAppSchemes.some((scheme) => url.startsWith(scheme))) {
    return losesFocusTo(() => location.assign(url));
  }
  // None of the known apps runs on Linux, where the browser asks about any scheme, and so takes the focus.
  if (/X11.*Linux/.test(userAgent)) return false;

  // A desktop browser may answer an unknown scheme with an error page, which a frame keeps out of sight.
  const frame = Object.assign(document.createElement('iframe'), { hidden: true, src: url });
  setTimeout(() => frame.remove(), 60_000);
  return losesFocusTo(() => document.body.append(frame));
}

/** A browser never says that no app took the link. The page keeping its focus says so. */
function losesFocusTo(launch: () => void): Promise<boolean> {
  const abort = new AbortController();
  return new Promise<boolean>((resolve) => {
    window.addEventListener('blur', () => resolve(true), abort);
    document.addEventListener('visibilitychange', () => resolve(true), abort);
    setTimeout(resolve, appLaunchMs, false);
    launch();
  })
    .catch(() => false)
    .finally(() => abort.abort());
}
