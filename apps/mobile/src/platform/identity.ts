import type { NativePrompt } from '@notebook/client';
import { appScheme, providerReturnRoute } from '@notebook/model';
import type { AttemptRequest, IdentityProvider } from '@notebook/model';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import * as Apple from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

export const webFlowReturnsTo: AttemptRequest['returnTo'] = 'app';

/** Null where the device has no sheet of its own for the provider, which leaves its web flow. */
export function nativePromptFor(provider: IdentityProvider): NativePrompt | null {
  const onIos = Platform.OS === 'ios';
  if (provider === 'apple') return onIos ? askApple : null;
  const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!webClientId || (onIos && !iosClientId)) return null;
  return () => askGoogle({ webClientId, iosClientId });
}

/** Resolves to a route that the caller must open, if the system does not open it itself. */
export async function openWebFlow(url: string): Promise<string | null> {
  const origin = `${appScheme}:/`;
  const result = await openAuthSessionAsync(url, `${origin}/${providerReturnRoute}`);
  // Android also hands the link to the router, even if it closed the app meanwhile.
  if (result.type !== 'success' || Platform.OS === 'android') return null;
  return result.url.slice(origin.length);
}

async function askApple(nonce: string): ReturnType<NativePrompt> {
  const { FULL_NAME, EMAIL } = Apple.AppleAuthenticationScope;
  try {
    const answer = await Apple.signInAsync({ nonce, requestedScopes: [FULL_NAME, EMAIL] });
    return {
      idToken: answer.identityToken ?? undefined,
      code: answer.authorizationCode ?? undefined,
      displayName: [answer.fullName?.givenName, answer.fullName?.familyName].join(' ').trim(),
    };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

async function askGoogle(clients: Parameters<typeof GoogleSignin.configure>[0]) {
  GoogleSignin.configure(clients);
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const { data } = await GoogleSignin.signIn();
  // Otherwise the library keeps the account, and next time skips the choice and repeats the token.
  await GoogleSignin.signOut().catch(() => {});
  return data && { idToken: data.idToken ?? undefined };
}
