import Constants from 'expo-constants';
import { Platform } from 'react-native';

function findServerUrl(): string {
  const configured = process.env.EXPO_PUBLIC_SERVER_URL;
  if (configured) return configured.replace(/\/+$/, '');
  const onWeb = Platform.OS === 'web';
  if (onWeb && !__DEV__) return location.origin;
  // In development the server runs beside Metro, on whatever address Metro was reached at.
  const host = onWeb ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${host ?? 'localhost'}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? 3000}`;
}

/** Where the API and the web app are. Links for other people are built on it too. */
export const serverUrl = findServerUrl();
