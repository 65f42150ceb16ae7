import { createClient } from '@notebook/client';
import { MemorySecrets, MemoryStorage } from '@notebook/client/testing';
import { act, fireEvent, renderRouter, screen, testRouter } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { createPorts } from '@/platform/createPorts';
import { ownServerUrl } from '@/platform/server/ownServerUrl';
import * as nativeIntent from '../../../../app/+native-intent';
import { JoinScreen } from '../../groups/join/JoinScreen';
import { RootLayout } from '../../shell/RootLayout';
import { ResetPasswordScreen } from '../mail/ResetPasswordScreen';
import { PrivacyScreen } from '../PrivacyScreen';
import { SignInScreen } from '../SignInScreen';
import { ServerScreen } from './ServerScreen';

let mockStorage, mockSecrets, requests, answer;
jest.mock('@/platform/storage/storage', () => ({ createStorage: () => mockStorage }));
jest.mock('@/platform/storage/secrets', () => ({ createSecrets: () => mockSecrets }));
jest.mock('@/platform/lifecycle', () => ({ lifecycle: { subscribe: () => () => {} } }));
jest.mock('@/platform/time/clock', () => ({ clock: require('@notebook/client').systemClock }));
jest.mock('@/platform/time/reminders', () => ({ reminders: null }));
jest.mock('@/platform/push/pushChannel', () => ({ pushChannel: null }));
jest.mock('@/platform/server/ownServerUrl');
jest.mock('@/ui/theme/useBundledFonts', () => ({ useBundledFonts: () => true }));

const user = { id: 'reader', email: 'reader@example.org', providers: ['password'] };
const replies = [
  [/auth\/admission/, { signUp: 'open', contact: null }],
  [/auth\/sign-in/, { token: 'token', user }],
  [/auth\/reset-link/, { email: user.email, identities: [] }],
  [/invit/, { name: 'Wednesday' }],
];

beforeEach(() => {
  [mockStorage, mockSecrets, requests] = [new MemoryStorage(), new MemorySecrets(), []];
  jest.mocked(ownServerUrl).mockReturnValue('https://own.example');
  answer = async (url) => JSON.stringify(replies.find(([path]) => path.test(url))[1]);
  global.WebSocket = class {
    close() {}
  };
  global.fetch = async (url, { body = '' }) => {
    requests.push(`${url} ${body}`);
    const text = await answer(url);
    return { status: 200, headers: new Headers(), text: async () => text };
  };
});

const routes = {
  _layout: () => <RootLayout Boundary={({ children }) => children} />,
  '+native-intent': nativeIntent,
  'sign-in': { default: SignInScreen },
  'reset-password': { default: ResetPasswordScreen },
  'join/[code]': { default: JoinScreen },
  server: ServerScreen,
  privacy: PrivacyScreen,
  notes: () => null,
};

/** The link comes from the system, since the test router's own drops the host. */
function launch(link = 'biblestudynotebook://sign-in?mode=sign-in') {
  jest.requireMock('expo-linking').getLinkingURL = () => link;
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
  renderRouter(routes, { initialUrl: null });
}

const sentTo = (host) => requests.filter((request) => request.startsWith(`https://${host}/`));
const alreadyOn = async (url) => (await mockStorage.open('server')).write([['url', url]]);

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function propose(address) {
  fireEvent.changeText(await screen.findByLabelText('Address or invitation'), address);
  await press('Continue');
}

test('an address is shown and asked about, and then gets the sign-in and names the privacy page', async () => {
  launch();
  fireEvent.changeText(await screen.findByLabelText('Password'), 'for the first server');
  await press('Change server');
  await propose('http://church.example');
  expect(screen.getByText(/starts with https/)).toBeTruthy();
  await propose('https://chur\u0441h.example');
  expect(screen.getByText(/not a server’s address/)).toBeTruthy();
  await propose('Church.example');
  expect(await screen.findByText('church.example')).toBeTruthy();
  expect(sentTo('church.example')).toEqual([]);

  await press('Use this server');
  expect(await screen.findByLabelText('Password')).toHaveDisplayValue('');
  expect(screen.getByText('church.example')).toBeTruthy();
  expect(testRouter.canGoBack()).toBe(false);
  await press('Privacy');
  expect(screen.getByText(/the server at church\.example keeps/)).toBeTruthy();

  await press('Back');
  await press('Change server');
  await press('Back to own.example');
  await press('Use this server');
  await screen.findByLabelText('Password');
  expect(screen.getByText('own.example')).toBeTruthy();
});

test('a pasted invitation leads to its group once the server answers', async () => {
  launch();
  await press('Change server');
  await propose('Join us: https://church.example/join/A0C1D5E8');
  const ours = answer;
  answer = async () => '<html>';
  await press('Use this server');
  expect(screen.getByText(/not a server for this app/)).toBeTruthy();
  answer = () => Promise.reject(new TypeError());
  await press('Use this server');
  expect(screen.getByText(/Nothing answered/)).toBeTruthy();
  answer = ours;
  await press('Use this server');
  expect(await screen.findByText(/Wednesday/)).toBeTruthy();
  expect(sentTo('own.example').join()).not.toContain('A0C1D5E8');
});

test('a link changes nothing by itself, nor after Cancel while its server is slow', async () => {
  launch('biblestudynotebook://server?link=https%3A%2F%2Fchurch.example');
  await screen.findByText('Use this server?');
  expect(requests).toEqual([]);
  const ours = answer;
  answer = (url) => new Promise((resolve) => setTimeout(resolve, 5000, ours(url)));
  await press('Use this server');
  await press('Cancel');
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect((await createPorts()).server.url).toBe('https://own.example');
});

test("the own server's reset link is never shown to the chosen one", async () => {
  await alreadyOn('https://church.example');
  launch('https://own.example/reset-password#token=secret');
  await press('Use this server');
  await screen.findByText(/reader@example\.org/);
  expect(sentTo('own.example').join()).toContain('"token":"secret"');
  expect(sentTo('church.example')).toEqual([]);
});

test('a link to the server in use opens with no question', async () => {
  launch('https://own.example/join/A0C1D5E8');
  expect(await screen.findByText(/Wednesday/)).toBeTruthy();
});

test("someone signed in is sent to a browser with another server's link", async () => {
  jest.useRealTimers();
  await alreadyOn('https://church.example');
  const { session } = await createClient(await createPorts());
  await session.signIn({ email: user.email, password: 'long enough' });
  await session.close();
  launch('https://own.example/join/A0C1D5E8');
  expect(await screen.findByText(/signed in at church\.example/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Open in a browser' })).toBeTruthy();
  expect(screen.queryByText('Use this server')).toBeNull();
  expect(requests.join()).not.toMatch(/own\.example|A0C1D5E8/);
});

test('a release build without a server calls none, and asks for one', async () => {
  global.__DEV__ = false;
  const url = jest.requireActual('@/platform/server/ownServerUrl').ownServerUrl();
  global.__DEV__ = true;
  jest.mocked(ownServerUrl).mockReturnValue(url);
  launch();
  await press('Choose a server');
  expect(screen.queryByLabelText('Password')).toBeNull();
  await propose('church.example');
  expect(requests).toEqual([]);
  await press('Use this server');
  expect(await screen.findByLabelText('Password')).toBeTruthy();
});
