import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { openTestApp } from '@/testing/openTestApp';
import { SplitIndex } from '@/components/layout/SplitView';
import { NotebookLayout } from './NotebookLayout';

let workspace;
afterEach(() => workspace.close());

async function showNotebook(initialUrl) {
  const app = await openTestApp({}, 'pt');
  ({ workspace } = app);
  workspace.notes.create({ title: 'Sem condenação', body: 'Ler Rm 8.1-4' });
  workspace.notes.create({ title: 'Ana', body: 'A oração em 1Sm 1' });
  const routes = { 'notes/_layout': NotebookLayout, 'notes/index': SplitIndex };
  renderRouter(routes, { initialUrl, wrapper: app.wrapper });
}

const titles = () => screen.getAllByTestId('note-title');

test('a search leaves the notes that match, and marks the word', async () => {
  await showNotebook('/notes');
  expect(titles()).toHaveLength(2);

  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Buscar palavras ou passagem'), 'oracao'),
  );

  expect(titles()).toHaveLength(1);
  expect(screen.getByTestId('match')).toHaveTextContent('oração');
});

test('a link to a passage opens Passages on it', async () => {
  await showNotebook('/notes?passage=ROM%208');

  expect(screen.getByRole('button', { name: 'Romanos 8, 1 nota' })).toBeSelected();
  expect(titles()).toHaveLength(1);
  expect(titles()[0]).toHaveTextContent('Sem condenação');
});
