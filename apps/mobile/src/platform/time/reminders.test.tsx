import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { AlertSetting } from '@/components/alerts/AlertSetting';
import { openTestApp } from '@/testing/openTestApp';
import { reminders } from './reminders';

/** The operating system's side of notifications. */
const mockSystem = {
  scheduled: new Map<string, any>(),
  permission: { granted: false, canAskAgain: true },
  allowsWhenAsked: true,
  lastTap: null as object | null,
  tapListeners: new Set<(response: object) => void>(),
};

jest.mock('expo-router', () => ({ router: {} }));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler() {},
  async setNotificationChannelAsync() {},
  async dismissNotificationAsync() {},
  getPermissionsAsync: async () => mockSystem.permission,
  requestPermissionsAsync: async () =>
    (mockSystem.permission = { granted: mockSystem.allowsWhenAsked, canAskAgain: true }),
  scheduleNotificationAsync: jest.fn(async (request) => {
    mockSystem.scheduled.set(request.identifier ?? `${Math.random()}`, request);
  }),
  cancelScheduledNotificationAsync: async (id: string) => mockSystem.scheduled.delete(id),
  getLastNotificationResponse: () => mockSystem.lastTap,
  clearLastNotificationResponse: () => (mockSystem.lastTap = null),
  addNotificationResponseReceivedListener(listener: (response: object) => void) {
    mockSystem.tapListeners.add(listener);
    return { remove: () => mockSystem.tapListeners.delete(listener) };
  },
}));

let app: Awaited<ReturnType<typeof openTestApp>>;

beforeEach(async () => {
  jest.clearAllMocks();
  mockSystem.permission = { granted: false, canAskAgain: true };
  mockSystem.allowsWhenAsked = true;
  app = await openTestApp({ reminders });
  app.workspace.reading.start('gospels');
});
afterEach(() => act(() => app.workspace.close()));

const expectScheduled = (requests: object[]) =>
  waitFor(() => expect([...mockSystem.scheduled.values()]).toMatchObject(requests));

async function turnOn() {
  app.render(<AlertSetting />);
  await act(async () =>
    fireEvent(screen.getByLabelText('Daily reading alert'), 'valueChange', true),
  );
}

it('schedules one daily trigger at the chosen wall-clock time, naming the next reading', async () => {
  await turnOn();
  fireEvent.press(screen.getByText('Alert time'));
  fireEvent.press(screen.getByText(/^(9\sPM|21)$/));
  await act(async () => fireEvent.press(screen.getByText(':30')));
  await expectScheduled([
    {
      content: { title: 'Your daily reading', body: 'Matthew 1–5 · The Gospels' },
      trigger: { type: 'daily', hour: 21, minute: 30 },
    },
  ]);
});

it('rewords the alert as progress and the language change', async () => {
  await turnOn();
  await act(async () => void app.workspace.reading.markUpTo('gospels', 'MAT.3'));
  await expectScheduled([{ content: { body: 'Matthew 4–5 · The Gospels' } }]);
  await act(async () => app.workspace.preferences.update({ locale: 'es' }));
  await expectScheduled([
    { content: { title: 'Tu lectura diaria', body: 'Mateo 4–5 · Los Evangelios' } },
  ]);
});

it("stays silent today once today's reading is done, and still comes on every other day", async () => {
  await turnOn();
  const { reading } = app.workspace;
  await act(async () => void reading.markUpTo('gospels', 'MAT.5'));
  await waitFor(() => expect(mockSystem.scheduled.size).toBe(10));
  const triggers = [...mockSystem.scheduled.values()].map(({ trigger }) => trigger);
  const nextWeek = new Date(`${reading.today.date}T07:00:00`);
  nextWeek.setDate(nextWeek.getDate() + 7);
  expect(triggers.flatMap(({ weekday }) => weekday ?? [])).toEqual(
    [1, 2, 3, 4, 5, 6, 7].filter((weekday) => weekday !== nextWeek.getDay() + 1),
  );
  expect(triggers.find(({ date }) => date).date).toEqual(nextWeek);

  await act(async () => void reading.mark('gospels', ['MAT.5'], false));
  await expectScheduled([{ trigger: { type: 'daily' } }]);
});

it('does not come on a weekday when every plan rests', async () => {
  const { reading } = app.workspace;
  const today = new Date(`${reading.today.date}T12:00:00`).getDay();
  const restDays = [0, 1, 2, 3, 4, 5, 6].filter((day) => day !== today);
  reading.stop('gospels');
  reading.createPlan({ title: 'Ruth', bookCodes: ['RUT'], canonSize: 66, dayCount: 4, restDays });
  await turnOn();
  await expectScheduled([{ trigger: { type: 'weekly', weekday: today + 1 } }]);
});

it.each([
  ['the plan is stopped', () => app.workspace.reading.stop('gospels')],
  ['the plan is finished', () => app.workspace.reading.markUpTo('gospels', 'JHN.21')],
  ['it is switched off', () => app.workspace.alerts.turnOff()],
  ['the reader signs out', () => app.workspace.close()],
])('removes the alert when %s', async (_, happen) => {
  await turnOn();
  await expectScheduled([{}]);
  await act(async () => void (await happen()));
  await expectScheduled([]);
});

it('leads to Settings when permission is denied, and starts once it is given there', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  mockSystem.allowsWhenAsked = false;
  await turnOn();
  // Closing Android's own question is a return to the app, too.
  await act(async () => app.ports.emit('foreground'));
  fireEvent.press(await screen.findByText('Allow notifications in Settings'));
  expect(openSettings).toHaveBeenCalled();
  await expectScheduled([]);

  mockSystem.permission = { granted: true, canAskAgain: false };
  await act(async () => app.ports.emit('foreground'));
  await expectScheduled([{}]);
  expect(screen.queryByText('Allow notifications in Settings')).toBeNull();
});

it('offers to ask for permission when the alert was switched on elsewhere', async () => {
  app.workspace.preferences.update({ alertTime: '06:15' });
  app.render(<AlertSetting />);
  const allow = await screen.findByText('Allow notifications on this device');
  await act(async () => fireEvent.press(allow));
  await expectScheduled([{ trigger: { hour: 6, minute: 15 } }]);
});

it('says when the system refuses the alert, and tries again on return', async () => {
  jest.mocked(Notifications.scheduleNotificationAsync).mockRejectedValueOnce(new Error('refused'));
  await turnOn();
  await screen.findByText(/could not be set/);
  await act(async () => app.ports.emit('foreground'));
  await expectScheduled([{}]);
  expect(screen.queryByText(/could not be set/)).toBeNull();
});
