import { router, usePathname } from 'expo-router';

/** Goes back, or to `parent` when the screen was opened by a link or a reload. */
export function goBack(parent: string = '/notes'): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

/** Opens a place in any tab, from any other tab, with that tab's list behind it. */
export function goTo(path: string): void {
  router.navigate(path, withListBehind(path));
}

/** `goTo` for a panel or another screen above the tabs, which it closes. */
export function leaveFor(path: string): void {
  router.dismissTo(path, withListBehind(path));
}

/** Only a detail asks for its list: the list itself would be put behind itself. */
export function withListBehind(path: string): { withAnchor: boolean } {
  return { withAnchor: path.lastIndexOf('/') > 0 };
}

export function useOpenNoteId(): string | undefined {
  return /^\/notes\/([^/]+)$/.exec(usePathname())?.[1];
}
