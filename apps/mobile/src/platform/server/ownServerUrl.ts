import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The server that the app was built for, or served by. Without one, Sign-in asks for an address. */
export function ownServerUrl(): string | null {
  const configured = process.env.EXPO_PUBLIC_SERVER_URL;
  if (configured) return configured.replace(/\/+$/, '');
  const onWeb = Platform.OS === 'web';
  if (!__DEV__) return onWeb ? location.origin : null;
  // In development the server runs beside Metro, on whatever address Metro was reached at.
  const host = onWeb ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${host ?? 'localhost'}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? 3000}`;
}
