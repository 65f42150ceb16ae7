import { en } from '@/i18n/en';
import { launchWith, newGroup, sermon } from './accounts';
import { control, followLink, hold, pressBack, see, seeNo, tap } from './phone';

async function backTo(words) {
  expect(await pressBack()).toBe('stayed');
  await see(words);
}

export function describeBack() {
  test('retraces Sign-in, and never returns to it or to an account that was left', async () => {
    await launchWith();
    expect(await pressBack()).toBe('left');
    await tap('Profile');
    await tap('Sign out');
    await see('Sign out?');
    await tap('Sign out');
    await see('Start writing');
    await tap('Sign in');
    await tap('Forgot your password?');
    await see('Reset your password');
    await backTo('Forgot your password?');
    await backTo('Start writing');
    expect(await pressBack()).toBe('left');
  });

  test('closes Preach, the note, a selection and a tab, one at a time', async () => {
    await launchWith({ notes: [sermon] });
    await tap(sermon.title);
    await tap('More');
    await tap('Reading view');
    await see('A new standing in Rom 8:1');
    await tap('Preach');
    await control('Leave full screen');
    await backTo('Preach');
    await backTo('Passages');

    await hold(sermon.title);
    await see('1 selected');
    expect(await pressBack()).toBe('stayed');
    await seeNo('1 selected');
    await tap('Reading', 'tab');
    await see('No plan under way');
    await backTo(sermon.title);
    expect(await pressBack()).toBe('left');
  });

  test('steps out through Passages', async () => {
    await launchWith({ notes: [sermon] });
    await see(sermon.title);
    followLink('/notes?passage=ROM%208');
    expect(await control('Romans 8, 1 note')).toBeSelected();
    await see(sermon.title);
    await backTo(en.notebook.chooseChapter);
    await backTo('John');
    await backTo(sermon.title);
    expect(await pressBack()).toBe('left');
  });

  test("takes a sheet's step back before it closes the sheet, and then the panel", async () => {
    const speakers = ['Guest', 'Gust'].map((name) => ({ id: name, name }));
    await launchWith({ speakers });
    await tap('Tools');
    await tap('Speakers', 'tab');
    await tap(/Gust/);
    await tap('Merge into…');
    await control(/Guest/);
    await backTo('Merge into…');
    await backTo('Speakers');
    await backTo('No notes yet');
  });

  test('returns from a new post to its group, as the arrow does', async () => {
    const { leader, path } = await newGroup(await launchWith());
    await leader.call('PUT', `${path}/notes/study`);
    followLink(path);
    await see(sermon.title);
    await tap(en.study.post.new);
    await tap(en.study.post.write);
    await control(en.study.post.cancel);
    await backTo(sermon.title);
  });
}
