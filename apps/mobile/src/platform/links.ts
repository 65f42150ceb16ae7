import type { Links } from '@notebook/client';
import * as Linking from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

export const links: Links = {
  // `canOpenURL` knows only declared schemes, and a custom template's cannot be declared.
  open: (url) =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
  async openInBrowser(url) {
    // On iOS this settles only when the browser closes, so it is not awaited.
    openBrowserAsync(url).catch(() => links.open(url));
  },
  isInstalled: (url) => Linking.canOpenURL(url).catch(() => false),
  onAndroid: Platform.OS === 'android',
};
