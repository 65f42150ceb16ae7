import { createClient } from '@notebook/client';
import { createTestPorts } from '@notebook/client/testing';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { ClientContext } from '@/components/client';
import { ToastProvider } from '@/ui';
import { LanguageProvider } from '../shell/LanguageProvider';
import { ProviderButtons } from './ProviderButtons';
import { ProviderReturnScreen } from './ProviderReturnScreen';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-router', () => ({
  router: { push: jest.fn(), dismissTo: jest.fn() },
  useLocalSearchParams: () => ({ nonce: 'nonce', code: 'web code' }),
}));

const onIos = Platform.OS === 'ios';
const returnLink = 'biblestudynotebook://signing-in?nonce=nonce&code=web+code';

/** A server that is set up for both providers, and accepts any proof. */
function createPorts(webFlow = true) {
  const ports = createTestPorts();
  const { auth } = ports.services;
  Object.assign(auth, {
    offeredProviders: async () => ['apple', 'google'].map((provider) => ({ provider, webFlow })),
    beginAttempt: async () => ({
      secret: 'secret',
      nonce: 'nonce',
      url: 'https://provider.example',
    }),
    signInWithProvider: jest.fn(() =>
      auth.signUp({ email: 'reader@example.org', password: 'long enough' }),
    ),
  });
  return ports;
}

const sessions = [];

async function launch(ports, element = <ProviderButtons next="/join/CODE" />) {
  const client = await createClient(ports);
  sessions.push(client.session);
  render(
    <LanguageProvider language="en">
      <ClientContext value={client}>
        <ToastProvider>{element}</ToastProvider>
      </ClientContext>
    </LanguageProvider>,
  );
  // Lets the service's answers arrive.
  await act(async () => {});
  return client.session;
}

async function choose(provider) {
  const button = screen.getByRole('button', { name: `Continue with ${provider}` });
  await act(() => fireEvent.press(button));
}

beforeEach(() => {
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = 'web client';
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios client';
  Object.assign(GoogleSignin, {
    configure: jest.fn(),
    hasPlayServices: jest.fn().mockResolvedValue(true),
    signIn: jest.fn().mockResolvedValue({ type: 'success', data: { idToken: 'google token' } }),
    signOut: jest.fn().mockResolvedValue(null),
  });
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'success', url: returnLink });
});

afterEach(() => Promise.all(sessions.splice(0).map((session) => session.close())));

test("Google's library signs in without a nonce, and is left signed out", async () => {
  const ports = createPorts();
  const session = await launch(ports);
  await choose('Google');
  expect(session.user).not.toBeNull();
  expect(GoogleSignin.configure).toHaveBeenCalledWith({
    webClientId: 'web client',
    iosClientId: 'ios client',
  });
  expect(ports.services.auth.signInWithProvider).toHaveBeenCalledWith({
    provider: 'google',
    idToken: 'google token',
    locale: 'en',
    existingOnly: false,
  });
  expect(GoogleSignin.signOut).toHaveBeenCalled();
});

test("closing a provider's sheet is no failure, and a sheet that fails says so", async () => {
  const session = await launch(createPorts());
  GoogleSignin.signIn.mockResolvedValueOnce({ type: 'cancelled', data: null });
  jest.mocked(signInAsync).mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'cancel' });
  await choose('Google');
  await choose('Apple');
  expect(screen.queryByText(/Try again/)).toBeNull();
  GoogleSignin.hasPlayServices.mockRejectedValueOnce(new Error('No Play services'));
  await choose('Google');
  expect(screen.getByText("That didn't work. Try again.")).toBeTruthy();
  expect(session.user).toBeNull();
});

test('a provider is not offered where neither its library nor its web flow can work', async () => {
  await launch(createPorts(false));
  expect(screen.getByText('Continue with Google')).toBeTruthy();
  expect(screen.queryByText('Continue with Apple') !== null).toBe(onIos);
});

test("on another server than the build's own, both providers take the web flow", async () => {
  const ports = createPorts();
  ports.server.url = 'https://other.example';
  await launch(ports);
  await choose('Google');
  await choose('Apple');
  expect(openAuthSessionAsync).toHaveBeenCalledTimes(2);
  expect(GoogleSignin.signIn).not.toHaveBeenCalled();
  expect(signInAsync).not.toHaveBeenCalled();

  await launch({ ...createPorts(false), server: ports.server });
  expect(screen.queryByText(/Continue with/)).toBeNull();
});

test('a web flow finishes even if the system closed the app meanwhile', async () => {
  delete process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  const ports = createPorts();
  await launch(ports);
  await choose(onIos ? 'Google' : 'Apple');
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://provider.example',
    'biblestudynotebook://signing-in',
  );
  expect(jest.mocked(router.push).mock.calls).toEqual(
    onIos ? [['/signing-in?nonce=nonce&code=web+code']] : [],
  );

  await launch(ports, <ProviderReturnScreen />);
  expect(router.dismissTo).toHaveBeenCalledWith('/join/CODE', expect.anything());
  expect(ports.services.auth.signInWithProvider).toHaveBeenCalledWith(
    expect.objectContaining({
      provider: onIos ? 'google' : 'apple',
      code: 'web code',
      secret: 'secret',
    }),
  );
});

test('a link for a sign-in that this device never began signs nobody in', async () => {
  const ports = createPorts();
  await launch(ports, <ProviderReturnScreen />);
  expect(screen.getByText('Sign-in was not finished')).toBeTruthy();
  expect(ports.services.auth.signInWithProvider).not.toHaveBeenCalled();
});

if (onIos) {
  test("Apple's sheet gets the nonce, and the server the secret, the code and the name", async () => {
    jest.mocked(signInAsync).mockResolvedValue({
      identityToken: 'apple token',
      authorizationCode: 'apple code',
      fullName: { givenName: 'Guest', familyName: null },
    });
    const ports = createPorts();
    await launch(ports);
    await choose('Apple');
    expect(signInAsync).toHaveBeenCalledWith({ nonce: 'nonce', requestedScopes: [0, 1] });
    expect(ports.services.auth.signInWithProvider).toHaveBeenCalledWith(
      expect.objectContaining({
        idToken: 'apple token',
        code: 'apple code',
        secret: 'secret',
        displayName: 'Guest',
      }),
    );
  });
}
