import { fireEvent, screen } from '@testing-library/react-native';
import { TabsLayout } from '@/features/shell';
import { loadEditorPage, received, say } from '../editorPage';
import { launchWith, newGroup, records, sermon } from './accounts';
import {
  control,
  eventually,
  field,
  followLink,
  kill,
  launch,
  see,
  setInFront,
  setOnline,
  setDisplay,
  system,
  tablet,
  tap,
} from './phone';

const copiesOfTabs = () => screen.UNSAFE_getAllByType(TabsLayout).length;

export function describeSystem() {
  test('words typed offline, and the session, outlive the app being killed from the switcher', async () => {
    const account = await launchWith({ notes: [{ ...sermon, body: '' }] });
    await tap(sermon.title);
    await control('Highlight');
    loadEditorPage();
    setOnline(false);
    say({ type: 'changes', seen: 0, changes: [[0, 'Half a sent']] });
    setInFront(false);
    await kill();

    launch();
    await see('Half a sent');
    setOnline(true);
    await eventually(async () =>
      expect(await account.list('notes')).toMatchObject([{ body: 'Half a sent' }]),
    );
  });

  test('a wider window shows the list beside the open note, which is not opened again', async () => {
    await launchWith({ notes: [sermon] });
    await tap(sermon.title);
    await control('Highlight');
    loadEditorPage();
    setDisplay(tablet);
    await control('Passages', 'tab');
    expect(await field('Title')).toHaveDisplayValue(sermon.title);
    expect(received().filter(({ type }) => type === 'open')).toHaveLength(1);
  });

  test('the daily alert opens Reading, over Profile and from a closed app', async () => {
    await launchWith({ planProgress: records.planProgress });
    await tap('Profile');
    fireEvent(await field('Daily reading alert'), 'valueChange', true);
    await eventually(() => expect(system.alerts.size).toBeGreaterThan(0));
    const [request] = system.alerts.values();
    expect(request.content.body).toMatch(/^Matthew 1/);

    system.events.emit('alert', { notification: { request } });
    await control(/^Continue/);
    await eventually(() => expect(copiesOfTabs()).toBe(1));

    await kill();
    system.lastAlertTapped = { notification: { request } };
    launch();
    await see('The Gospels');
    expect(system.lastAlertTapped).toBeNull();
  });

  test("a group's notification launches the app at that group", async () => {
    const { path } = await newGroup(await launchWith());
    await kill();
    const request = { identifier: 'news', trigger: { type: 'push' }, content: { data: { path } } };
    system.lastAlertTapped = { notification: { request } };
    launch();
    await see('Nothing shared yet');
  });

  test('links that reach the open app lead to their group, and stack no second app', async () => {
    await launchWith();
    const { inviteCode, path } = await newGroup();
    followLink(`/join/${inviteCode}`);
    await tap('Join group');
    await see('Nothing shared yet');
    await eventually(() => expect(copiesOfTabs()).toBe(1));
    await tap('Back');
    await control('Wednesday group');

    await tap('Profile');
    await see('Sign out');
    followLink(path);
    await see('Nothing shared yet');
    await tap('Back');
    await control('Wednesday group');
    expect(copiesOfTabs()).toBe(1);
  });
}
