import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { openTestApp } from '@/testing/openTestApp';
import { ToolsPanel } from './ToolsPanel';

let app;
beforeEach(async () => (app = await openTestApp()));
afterEach(() => app.workspace.close());

const showTools = () => renderRouter({ index: ToolsPanel }, { wrapper: app.wrapper });
const tap = (name, role = 'button') =>
  act(async () => fireEvent.press(screen.getAllByRole(role, { name }).at(-1)));

test('a typed passage opens in the Bible app', async () => {
  showTools();

  fireEvent.changeText(screen.getByLabelText(/^Book, or a reference/), 'rom 8:28');
  await tap('Open');

  expect(app.ports.openedLinks).toEqual(['https://www.bible.com/bible/111/ROM.8.28']);
});

test('a misspelt speaker is merged into the right one', async () => {
  const { speakers } = app.workspace;
  const [right, misspelt] = ['Guest preacher', 'Guest precher'].map((name) =>
    speakers.ensure(name),
  );
  showTools();

  await tap('Speakers', 'tab');
  await tap(/Guest precher/);
  await tap('Merge into…');
  await tap(/Guest preacher/);

  expect(speakers.resolve(misspelt.id)).toEqual(right);
});
