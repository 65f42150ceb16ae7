import { chapterReference } from '@notebook/model';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { loadEditorPage, received, say, webView } from '@/testing/editorPage';
import { openTestApp } from '@/testing/openTestApp';
import { PhotoTools } from './photos/PhotoTools';
import { Surface } from './surface';
import { EditorHost } from './surface/EditorHost';
import { WritingView } from './WritingView';

let close;

async function openNote(fields = {}) {
  const { render, workspace } = await openTestApp();
  const draft = workspace.notes.open(workspace.notes.create(fields));
  const surface = new Surface(draft.id);
  const page = (isOpen) => (
    <EditorHost>
      {isOpen && (
        <PhotoTools draft={draft} surface={surface}>
          <WritingView draft={draft} surface={surface} onShare={() => {}} />
        </PhotoTools>
      )}
    </EditorHost>
  );
  render(page(true));
  close = workspace.close;
  await screen.findByLabelText('Highlight');

  loadEditorPage();
  const leave = () => screen.rerender(page(false));
  return { workspace, draft, leave };
}

const status = (fields) => ({ type: 'status', status: { focused: true, styles: [], ...fields } });

afterEach(() => act(close));

describe('writing on a phone', () => {
  it('hands the web view its text in a message, and lets it load nothing else', async () => {
    await openNote({ body: 'By grace' });
    expect(received()[0]).toMatchObject({ type: 'open', text: 'By grace' });
    expect(JSON.stringify(webView().props.injectedJavaScriptObject)).not.toContain('grace');
    const mayLoad = webView().props.onShouldStartLoadWithRequest;
    expect(mayLoad({ url: 'file:///android_asset/www.bundle/0a1b.html' })).toBe(true);
    expect(mayLoad({ url: 'https://example.org/_expo/@dom/' })).toBe(false);
  });

  it('opens a new note in its title, and goes on to the text', async () => {
    await openNote();
    expect(screen.getByLabelText('Title')).toHaveProp('autoFocus', true);
    fireEvent(screen.getByLabelText('Title'), 'submitEditing');
    expect(received().at(-1).type).toBe('focus');
  });

  it("sends the bar's commands, and shows what is at the caret", async () => {
    await openNote({ body: 'By grace' });
    fireEvent.press(screen.getByLabelText('Highlight'));
    expect(received().at(-1)).toMatchObject({ type: 'command', name: 'highlight' });

    expect(screen.getByLabelText('Undo typing')).toBeDisabled();
    say(status({ canUndo: true, reference: chapterReference('ROM', 8) }));
    expect(screen.getByLabelText('Undo typing')).toBeEnabled();
    expect(within(screen.getByTestId('at-caret')).getByText('Romans 8')).toBeOnTheScreen();
  });

  it('stores what was typed when the text loses focus', async () => {
    const { workspace, draft } = await openNote();
    say(status());
    say({ type: 'changes', seen: 0, changes: [[0, 'Amen']] });
    expect(draft.body).toBe('Amen');
    say(status({ focused: false }));
    expect(workspace.replica.get('notes', draft.id)?.body).toBe('Amen');
  });

  it('keeps the editor alive, and the draft open for its last key, when the note is left', async () => {
    const { workspace, draft, leave } = await openNote({ body: 'Ame' });
    const before = webView();
    leave();
    act(draft.close);
    say({ type: 'changes', seen: 0, changes: [3, [0, 'n']] });
    say({ type: 'closed' });
    expect(workspace.replica.get('notes', draft.id)?.body).toBe('Amen');
    expect(webView()).toBe(before);
  });

  it('says so when a note has all the references it can pick', async () => {
    const references = Array.from({ length: 100 }, (_, at) => chapterReference('PSA', at + 1));
    await openNote({ body: 'Psalms', references });
    fireEvent.press(screen.getByLabelText('Add reference'));
    expect(screen.getByText(/has its 100 picked references/)).toBeOnTheScreen();
  });

  it('undoes a dismissed reference after the note was closed, without undoing later writing', async () => {
    const { workspace, draft } = await openNote({ body: 'Mark 2:1' });
    await act(async () => fireEvent(screen.getByRole('button', { name: 'Mark 2:1' }), 'longPress'));
    fireEvent.press(screen.getByText('Not a reference'));
    const undo = await screen.findByText('Undo');
    act(() => {
      draft.close();
      workspace.replica.save('notes', { ...draft.note, body: 'Mark 2:1 and more' });
    });

    fireEvent.press(undo);
    expect(workspace.replica.get('notes', draft.id)).toMatchObject({
      body: 'Mark 2:1 and more',
      dismissedReferences: [],
    });
  });
});
