import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { en } from '@/i18n/en';
import { launchWith, newGroup, records, sermon } from './accounts';
import {
  followLink,
  kill,
  launch,
  pressBack,
  routeFiles,
  see,
  setDisplay,
  system,
  tablet,
} from './phone';

const inTabs = '(app)/(tabs)';

/**
 * For each file in `app/`: a link to it, what it shows, and what Android's Back then shows.
 * Where that is nothing, Back may return to the app that had the link.
 */
const visits = ({ group = '', shareId = '', inviteCode = '', reset = '' } = {}) => ({
  index: ['/', sermon.title],
  [`${inTabs}/notes/index`]: ['/notes', sermon.title],
  [`${inTabs}/notes/[id]/index`]: ['/notes/sermon', 'Saved', 'Passages'],
  [`${inTabs}/notes/[id]/history`]: ['/notes/sermon/history', 'History', 'Passages'],
  [`${inTabs}/notes/series/[id]`]: ['/notes/series/romans', 'Through Romans', 'Passages'],
  [`${inTabs}/reading/index`]: ['/reading', 'The Gospels'],
  [`${inTabs}/reading/[id]`]: ['/reading/gospels', 'The Gospels', 'Reading'],
  [`${inTabs}/reading/plans`]: ['/reading/plans', 'The Gospels', 'Reading'],
  [`${inTabs}/reading/new`]: ['/reading/new', 'New plan', 'Reading'],
  [`${inTabs}/themes/index`]: ['/themes', /\d+ passages/],
  [`${inTabs}/themes/[id]`]: ['/themes/hope', 'Copy to a list', 'Themes'],
  [`${inTabs}/lists/index`]: ['/lists', 'Promises'],
  [`${inTabs}/lists/[id]`]: ['/lists/promises', 'John 3:16', 'Lists'],
  [`${inTabs}/groups/index`]: ['/groups', 'Wednesday group'],
  [`${inTabs}/groups/[id]/index`]: [group, sermon.title, 'Groups'],
  [`${inTabs}/groups/[id]/notes/[shareId]`]: [`${group}/notes/${shareId}`, /Read-only/, 'Groups'],
  [`${inTabs}/groups/safety`]: ['/groups/safety', 'Community rules', 'Groups'],
  '(app)/deleted': ['/deleted', 'Recently deleted', 'Passages'],
  '(app)/import': ['/import', 'Bring your notes with you', 'Passages'],
  '(app)/profile': ['/profile', 'Sign out', 'Passages'],
  '(app)/tools': ['/tools', 'Genesis', 'Passages'],
  'join/[code]': [`/join/${inviteCode}`, /Wednesday group/],
  privacy: ['/privacy', 'On your device'],
  'reset-password': [reset, 'Choose a new password'],
  server: ['/server?link=church.example', 'This link is for another server'],
  'sign-in': ['/sign-in?mode=forgot', 'Reset your password'],
  'signing-in': ['/signing-in', 'Sign-in was not finished'],
  'verify-email': ['/verify-email#token=old', en.account.verify.expiredTitle],
  '+not-found': ['/nowhere', 'There is no such page'],
});

/** A browser shows these, and a phone does not. */
const wordsOutsideText = () =>
  screen.UNSAFE_root.findAll(({ type }) => type === 'View')
    .flatMap(({ children }) => children)
    .filter((child) => typeof child === 'string' && child !== '');

export function describeRoutes() {
  test('every file in app/ has its visit', () => {
    const routes = routeFiles
      .keys()
      .map((file) => file.replace(/^\.\/|\.tsx?$/g, ''))
      .filter((route) => !/_layout$|\+native-intent/.test(route));
    expect(Object.keys(visits()).sort()).toEqual(routes.sort());
  });

  let signedIn;

  /** Once, since every visit can start from the same phone. */
  async function signIn() {
    const account = await launchWith(records);
    await see(sermon.title);
    const { leader, path: group } = await newGroup(account);
    await leader.call('PUT', `${group}/notes/study`);
    const [{ shareId }] = (await account.call('GET', `${group}/feed`)).items;
    const { inviteCode } = await newGroup();
    const [reset] = /\/reset-password\S+/.exec(server.run('reset-link', account.email));
    await kill();
    const { disk, keychain } = system;
    return { stored: { disk, keychain }, links: visits({ group, shareId, inviteCode, reset }) };
  }

  test.each(Object.keys(visits()))('a link launches the app at %s', async (route) => {
    const { stored, links } = await (signedIn ??= signIn());
    const [path, shown, behind] = links[route];
    Object.assign(system, stored);
    launch(path);
    await see(shown);
    expect(wordsOutsideText()).toEqual([]);
    if (Platform.OS !== 'android' || !behind) return;
    expect(await pressBack()).toBe('stayed');
    await see(behind);
  });

  // The tablet's layout has no code of either platform's own.
  if (Platform.OS !== 'ios') return;
  test('links lead through every route of an open app on a tablet', async () => {
    const { stored, links } = await (signedIn ??= signIn());
    Object.assign(system, stored);
    setDisplay(tablet);
    launch();
    await see('No note is open');
    for (const [path, shown] of Object.values(links)) {
      followLink(path);
      await see(shown);
      expect(wordsOutsideText()).toEqual([]);
    }
  }, 300_000);
}
