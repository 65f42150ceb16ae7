import Constants from 'expo-constants';
import type { DOMProps } from 'expo/dom';

/** In a store build the page is a file of the app's. In development it comes from Metro. */
function isOwnPage(url: string): boolean {
  const metro = `://${Constants.expoConfig?.hostUri}/_expo/@dom/`;
  if (__DEV__ && url.replace(/^https?/, '').startsWith(metro)) return true;
  return /^file:\/\/\/.*\/www\.bundle\/\w+\.html$/.test(url);
}

export const webViewProps: DOMProps = {
  // Expo's own web view cannot raise the keyboard from code on iOS.
  useExpoDOMWebView: false,
  keyboardDisplayRequiresUserAction: false,
  hideKeyboardAccessoryView: true,
  // The editor scrolls inside the page, and the frame around it makes room for the keyboard.
  scrollEnabled: false,
  contentInsetAdjustmentBehavior: 'never',
  automaticallyAdjustContentInsets: false,
  overScrollMode: 'never',
  // The user's text size arrives as a setting, and Android would apply it again.
  textZoom: 100,
  allowsLinkPreview: false,
  setSupportMultipleWindows: false,
  onShouldStartLoadWithRequest: ({ url }) => isOwnPage(url),
  style: { flex: 1 },
};
