import { act, fireEvent, screen } from '@testing-library/react-native';
import { openTestApp } from '@/testing/openTestApp';
import { PhotoTools } from '../photos/PhotoTools';
import { ReadingPlace } from './ReadingPlace';
import { ReadingView } from './ReadingView';
import { Surface } from '../surface';

jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  useIsFocused: () => true,
}));

test('the reading view hides the marks, keeps HTML as text, and opens a reference', async () => {
  const { render, workspace, ports } = await openTestApp();
  const { notes } = workspace;
  const draft = notes.open(notes.create({ body: 'A new **standing** in Rom 8:1\n<b>plain</b>' }));
  render(
    <PhotoTools draft={draft} surface={new Surface(draft.id)}>
      <ReadingView
        draft={draft}
        place={new ReadingPlace(draft.body)}
        awake={false}
        onShare={() => {}}
        onEdit={() => {}}
      />
    </PhotoTools>,
  );

  expect(screen.getByText('A new standing in Rom 8:1')).toBeTruthy();
  expect(screen.getByText('<b>plain</b>')).toBeTruthy();
  await act(async () => fireEvent.press(screen.getByText('Rom 8:1')));

  expect(ports.openedLinks).toEqual(['https://www.bible.com/bible/111/ROM.8.1']);
  screen.unmount();
  await workspace.close();
});
