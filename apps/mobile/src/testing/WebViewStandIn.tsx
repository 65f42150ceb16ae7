import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Every script that the app has sent into a web view. */
export const injected: string[] = [];

export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ injectJavaScript: (script) => injected.push(script) }));
  return <View testID="web-view" {...props} />;
}
