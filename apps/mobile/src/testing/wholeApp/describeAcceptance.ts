import { screen, within } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Platform, useColorScheme } from 'react-native';
import {
  john,
  launchWith,
  newEmail,
  newGroup,
  records,
  sermon,
  submitCredentials,
} from './accounts';
import {
  control,
  eventually,
  inFront,
  launch,
  see,
  seeNo,
  setInFront,
  setOnline,
  system,
  tap,
  textOnDevice,
  type,
} from './phone';

/** Numbered as in the browser. The eighth is about layout, which jest does not compute. */
export function describeAcceptance() {
  test('1. a new account has no notes yet', async () => {
    launch();
    await tap('Sign in');
    await tap('Create account', 'tab');
    await submitCredentials('Create account', newEmail());
    await see('No notes yet');
    expect(system.keychain.size).toBe(1);
  });

  test('2. a note written offline reaches the server after reconnecting', async () => {
    const account = await launchWith();
    await see('No notes yet');
    setOnline(false);
    await tap('New note');
    await type('Title', 'Sermon notes');
    await tap('Add speaker');
    await type('Speaker name', 'Guest preacher', { submit: true });
    await tap('Add reference');
    await type(/^Book, or a reference/, 'John 3:16', { submit: true });
    await control('Saved on this device');
    expect(await account.list('notes')).toEqual([]);

    setOnline(true);
    await control('Saved');
    const [speaker] = await account.list('speakers');
    expect(speaker.name).toBe('Guest preacher');
    expect(await account.list('notes')).toMatchObject([
      { title: 'Sermon notes', speakerIds: [speaker.id], references: [john] },
    ]);
  });

  test('3. the picker rejects Jude 2', async () => {
    launch();
    await tap('Start writing');
    await tap('New note');
    await tap('Add reference');
    await type(/^Book, or a reference/, 'Jud');
    await tap('Jude');
    await type('Chapter', '2');
    await see('Jude has only 1 chapter.');
    expect(await control('Add')).toBeDisabled();
  });

  test('4. a chip whose Bible app is missing shows the prompt, and opens it once it is there', async () => {
    await launchWith({
      notes: [sermon],
      preferences: [{ id: 'me', bibleAppId: 'blue-letter-bible' }],
    });
    await tap(sermon.title);
    await control('Add reference');
    await tap('John 3:16');
    await see("Your Bible app isn't installed");
    await tap('Open in a web reader');
    await eventually(() =>
      expect(system.openedInBrowser).toEqual(['https://www.bible.com/bible/111/JHN.3.16']),
    );

    system.schemes.push('blb');
    await tap('John 3:16');
    const link = Platform.OS === 'ios' ? 'blb://jhn/3/16' : 'blb://bible/jhn/3/16';
    await eventually(() => expect(system.openedLinks).toEqual([link]));
  });

  test('5. with 3 chapters of the Gospels read, Continue opens the 4th', async () => {
    const readKeys = ['MAT.1', 'MAT.2', 'MAT.3'];
    await launchWith({ planProgress: [{ ...records.planProgress[0], readKeys }] });
    await tap('Reading', 'tab');
    await see(/3\/89/);
    await tap(/^Continue/);
    await eventually(() =>
      expect([...system.openedLinks, ...system.openedInBrowser].join()).toMatch(/MAT\.4\b/),
    );
    setInFront(false);
    setInFront(true);
    await tap('Mark as read');
    await eventually(() => expect(screen.getByText(/4\/89/)).toBeTruthy());
  });

  test('6. deleting an item from a copied theme leaves the theme whole', async () => {
    const account = await launchWith();
    await tap('Themes', 'tab');
    await type('Search themes', 'hope');
    await tap(/^Hope/);
    await tap('Copy to a list');
    await tap('Change Psalm 42 in this list');
    await tap('Delete from list');
    await eventually(async () => expect((await account.list('lists'))[0].items).toHaveLength(11));
    await tap('Back');
    await tap('Themes', 'tab');
    await see('12 passages');
    await control('Psalm 42');
  });

  test('7. a shared note is read-only, and goes when it is unshared', async () => {
    const { leader, path } = await newGroup(await launchWith());
    await tap(/^Groups/, 'tab');
    await tap(/Wednesday group/);
    await see('Nothing shared yet');
    await leader.call('PUT', `${path}/notes/study`);
    await tap(sermon.title);
    await see(/Read-only/);
    await see('A new standing in Rom 8:1');
    expect(inFront().queryByLabelText('Title')).toBeNull();

    await leader.call('DELETE', `${path}/notes/study`);
    await tap('Back to Wednesday group');
    await see('Nothing shared yet');
  });

  test('9. a light note in dark mode has a light page and dark icons', async () => {
    jest.mocked(useColorScheme).mockReturnValue('dark');
    await launchWith({ notes: [sermon] });
    await tap(sermon.title);
    await control('Always light');
    expect(screen.getByTestId('note')).toHaveStyle({ backgroundColor: '#1D201D' });
    await tap('Always light');
    for (const name of ['Back', 'Always light', 'Share', 'Delete note']) {
      within(await control(name)).UNSAFE_getAllByProps({ stroke: '#221F1A' });
    }
    expect(screen.getByTestId('note')).toHaveStyle({ backgroundColor: '#FFFDF8' });
  });

  test('10. the export that reaches the share sheet holds every record', async () => {
    await launchWith(records);
    await see(sermon.title);
    await tap('Profile');
    await tap(/^Export data/);
    await eventually(() => expect(system.sharedFiles).toHaveLength(1));
    expect(JSON.parse(await new File(system.sharedFiles[0]).text())).toMatchObject(records);
  });

  test('11. after deleting the account, signing in fails and no record remains', async () => {
    const { user, email } = await launchWith({ notes: [{ id: 'last', title: 'Last words' }] });
    await see('Last words');
    const traces = new RegExp(`${user.id}|${email}|Last words`);
    expect(server.text()).toMatch(traces);
    expect(textOnDevice()).toMatch(traces);

    await tap('Profile');
    await tap(/^Delete account/);
    expect(await control('Delete forever')).toBeDisabled();
    await type('Type DELETE to confirm', 'DELETE');
    await tap('Delete forever');
    await seeNo('Delete forever');
    await tap('Sign in');
    await submitCredentials('Sign in', email);
    await see('Wrong email or password');
    expect(server.text()).not.toMatch(traces);
    expect(textOnDevice()).not.toMatch(traces);
    expect(system.keychain.size).toBe(0);
  });

  test('12. in Spanish the interface and the book names follow', async () => {
    const account = await launchWith({ notes: [sermon] });
    await see(/John 3:16/);
    await tap('Profile');
    await tap('Español', 'radio');
    await tap('Cerrar');
    await see(/Juan 3:16/);
    await control('Lectura', 'tab');
    await eventually(async () =>
      expect(await account.call('GET', '/auth/session')).toMatchObject({ locale: 'es' }),
    );
  });
}
