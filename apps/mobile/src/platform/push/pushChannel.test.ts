jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler() {},
  clearLastNotificationResponse() {},
  async dismissAllNotificationsAsync() {},
  setNotificationChannelAsync: jest.fn(),
  setAutoServerRegistrationEnabledAsync: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
  getExpoPushTokenAsync: async ({ projectId }) => ({ data: `ExponentPushToken[${projectId}]` }),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => ({
    notification: { request: { content: { data: { path: '/groups/a' } } } },
  }),
}));

function buildWith(projectId: string) {
  jest.resetModules();
  process.env.EXPO_PUBLIC_PUSH_PROJECT_ID = projectId;
  return { ...jest.requireActual('./pushChannel'), system: jest.requireMock('expo-notifications') };
}

afterAll(() => void delete process.env.EXPO_PUBLIC_PUSH_PROJECT_ID);

it('is missing from a build without push', () => {
  expect(buildWith('').pushChannel).toBeNull();
});

it("registers for the build's project, follows the tap that launched the app, and unregisters for good", async () => {
  const { pushChannel, system } = buildWith('ours');
  expect(await pushChannel.subscribe()).toEqual({ token: 'ExponentPushToken[ours]' });
  expect(system.setNotificationChannelAsync).toHaveBeenCalledWith('news', {
    name: 'Groups and friends',
  });
  const open = jest.fn();
  pushChannel.onTap(open);
  expect(open).toHaveBeenCalledWith('/groups/a');
  await pushChannel.unsubscribe();
  expect(system.setAutoServerRegistrationEnabledAsync).toHaveBeenCalledWith(false);
  expect(system.unregisterForNotificationsAsync).toHaveBeenCalled();
});
