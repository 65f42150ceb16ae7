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

/** A browser never says that no app took the link. The page keeping its focus says so. */
async function openApp(url: string): Promise<boolean> {
  const abort = new AbortController();
  const frame = Object.assign(document.createElement('iframe'), { hidden: true, src: url });
  const opened = await new Promise<boolean>((resolve) => {
    window.addEventListener('blur', () => resolve(true), abort);
    document.addEventListener('visibilitychange', () => resolve(true), abort);
    setTimeout(resolve, appLaunchMs, false);
    if (canOpenInFrame(url)) document.body.append(frame);
    else location.assign(url);
  }).catch(() => false);
  abort.abort();
  // Removing the frame withdraws the browser's own "Open this app?", so that is given time.
  setTimeout(() => frame.remove(), opened ? 60_000 : 0);
  return opened;
}

/**
 * A desktop browser may answer an unknown scheme with an error page, which a frame keeps out of
 * sight. Phones open apps only from the page itself, and the security policy frames only known apps.
 */
function canOpenInFrame(url: string): boolean {
  const { userAgent, maxTouchPoints } = navigator;
  const isPhoneOrTablet = /Android|iPhone|Macintosh/.test(userAgent) && maxTouchPoints > 0;
  return !isPhoneOrTablet && bibleAppSchemes.some((scheme) => url.startsWith(scheme));
}
