import { expect } from '@playwright/test';
import { GroupsPage, wednesdayGroup } from './support/GroupsPage';
import { signIn, test } from './support';
import { ProfilePage } from './support/ProfilePage';

test.use({
  serviceWorkers: 'allow',
  permissions: ['notifications', 'clipboard-read', 'clipboard-write'],
});

/** Subscribing for real would contact Google. No server would take this endpoint. */
function standInForSubscribing() {
  const subscription = {
    options: {},
    toJSON: () => ({ endpoint: location.origin }),
    unsubscribe: async () => delete sessionStorage.subscribed,
  };
  Object.assign(PushManager.prototype, {
    async subscribe() {
      sessionStorage.subscribed = 'yes';
      return subscription;
    },
    getSubscription: async () => (sessionStorage.subscribed ? subscription : null),
  });
}

async function post({ leader, path }) {
  await leader.create('notes', [{ id: 'week-1', title: 'The true vine' }]);
  await leader.call('PUT', `${path}/notes/week-1`);
  return `${path}/notes/${(await leader.call('GET', `${path}/feed`)).items[0].shareId}`;
}

test('one tap turns notifications on, a tap on one opens its post, and signing out ends them', async ({
  page,
  context,
  server,
}) => {
  const group = await wednesdayGroup(server);
  const groups = new GroupsPage(page);
  const saved = [];
  await context.addInitScript(standInForSubscribing);
  await context.route('**/api/push-subscriptions', (route) => {
    saved.push(route.request().postDataJSON());
    return route.fulfill({ status: 204 });
  });
  await page.goto(group.path);
  await signIn(page, group.member.email);
  await groups.button('Notify me').click();
  await expect(groups.text('Notifications are on')).toBeVisible();
  expect(saved).toEqual([{ endpoint: server.url, news: true, language: 'en' }]);

  await page.goto('/notes');
  const profile = await new ProfilePage(page).open();
  const path = await post(group);
  const devTools = await context.newCDPSession(page);
  await devTools.send('ServiceWorker.enable');
  await devTools.send('ServiceWorker.deliverPushMessage', {
    origin: server.url,
    registrationId: '0',
    data: JSON.stringify({ topic: 'news', title: 'Groups', body: 'A new post', path }),
  });
  const [worker] = context.serviceWorkers();
  const tap = async () => {
    const [notification] = await self.registration.getNotifications();
    // Only a real tap may bring a window forward.
    WindowClient.prototype.focus = NotificationEvent.prototype.waitUntil = () => {};
    if (notification)
      self.dispatchEvent(new NotificationEvent('notificationclick', { notification }));
    return notification?.body;
  };
  await expect.poll(() => worker.evaluate(tap)).toBe('A new post');
  await expect(page).toHaveURL(server.url + path);
  await expect(profile.panel).toBeHidden();
  await expect(groups.text('The true vine')).toBeVisible();

  await page.goto('/notes');
  await (await profile.open()).signOut();
  await expect.poll(() => page.evaluate(() => sessionStorage.subscribed)).toBeUndefined();
});

test("an invitation names its group before sign-up, and a post's link opens for members alone", async ({
  page,
  server,
  newDevice,
}) => {
  const group = await wednesdayGroup(server);
  const link = server.url + (await post(group));
  const groups = new GroupsPage(page);
  await page.goto(link);
  await signIn(page, group.member.email);
  await expect(groups.text('The true vine')).toBeVisible();
  await groups.button('More').click();
  await groups.choice('Send link').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(link);

  const stranger = await newDevice({ serviceWorkers: 'block' });
  await stranger.goto(`/join/${(await group.leader.call('GET', group.path)).inviteCode}`);
  await expect(stranger.getByText('Wednesday group')).toBeVisible();
  await stranger.goto(link);
  await signIn(stranger, (await server.account()).email);
  await expect(stranger.getByText('only for its members')).toBeVisible();
  await expect(stranger.getByText(/The true vine|Wednesday/)).toHaveCount(0);
});
