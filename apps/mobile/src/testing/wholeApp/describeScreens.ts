import { fireEvent, screen } from '@testing-library/react-native';
import { launchWith, sermon } from './accounts';
import { eventually, followLink, see, seeNo, system, tap, type } from './phone';

const expectOpened = (passage) =>
  eventually(() =>
    expect(system.openedLinks.at(-1)).toBe(`https://www.bible.com/bible/111/${passage}`),
  );

export function describeScreens() {
  test('a search marks its word, and the reading view keeps HTML as text and opens a reference', async () => {
    const hannah = { id: 'hannah', title: 'Hannah', body: 'A oração in 1 Sam 1:10\n<b>plain</b>' };
    await launchWith({ notes: [sermon, hannah] });
    await see(sermon.title);
    await type('Search words or a passage', 'oracao');
    await seeNo(sermon.title);
    await eventually(() => expect(screen.getByTestId('match')).toHaveTextContent('oração'));

    followLink('/notes/hannah?view=reading');
    await see('<b>plain</b>');
    fireEvent.press(await see('1 Sam 1:10'));
    await expectOpened('1SA.1.10');
  });

  test('Tools opens a typed passage, and merges a misspelt speaker', async () => {
    const speakers = ['Guest', 'Gust'].map((name) => ({ id: name, name }));
    await launchWith({ speakers, notes: [{ ...sermon, speakerIds: ['Gust'] }] });
    await see(/Gust/);
    await tap('Tools');
    await type(/^Book, or a reference/, 'rom 8:28');
    await tap('Open');
    await expectOpened('ROM.8.28');

    await tap('Speakers', 'tab');
    await tap('Gust');
    await tap('Merge into…');
    await tap('Guest');
    await seeNo('Gust');
    await tap('Close');
    await see(sermon.title);
    await see(/Guest/);
  });
}
