import type { Links } from '@notebook/client';
import * as Linking from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { dismissalMs } from '../dismissal';

/** iOS presents one thing at a time, and drops what comes while another is still leaving. */
async function letDismissalEnd(ms: number) {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, ms));
}

export const links: Links = {
  // `canOpenURL` knows only declared schemes, and a custom template's cannot be declared.
  open: (url) =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
  async openInBrowser(url) {
    await letDismissalEnd(dismissalMs);
    // On iOS this settles when the browser closes, and only then can "Mark as read?" be shown.
    await openBrowserAsync(url).catch(() => links.open(url));
    await letDismissalEnd(600);
  },
  isInstalled: (url) => Linking.canOpenURL(url).catch(() => false),
  onAndroid: Platform.OS === 'android',
};
