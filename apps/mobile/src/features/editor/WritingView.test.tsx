import { chapterReference } from '@notebook/model';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { openTestApp } from '@/testing/openTestApp';
import { fonts, palettes } from '@/ui';
import { WritingView } from './WritingView';

const setSelection = ((TextInput as any).prototype.setSelection = jest.fn());
let close;

async function openNote(fields = {}) {
  const { render, workspace } = await openTestApp();
  const draft = workspace.notes.open(workspace.notes.create(fields));
  render(<WritingView draft={draft} onShare={() => {}} />);
  close = workspace.close;
  await screen.findByLabelText('Bold');
  const body = screen.getByLabelText('Note text');
  const select = (start, end = start) =>
    fireEvent(body, 'selectionChange', { nativeEvent: { selection: { start, end } } });
  return { workspace, draft, body, select };
}

beforeEach(() => setSelection.mockClear());
afterEach(() => act(close));

describe('writing on a phone', () => {
  it('opens a new note with the keyboard up, spellcheck and capitals on', async () => {
    const { body } = await openNote();
    expect(screen.getByLabelText('Title')).toHaveProp('autoFocus', true);
    expect(body.props).toMatchObject({ spellCheck: true, autoCapitalize: 'sentences' });
  });

  it('styles markdown and references as they are typed, and never sets the caret', async () => {
    const { body, draft } = await openNote();
    fireEvent.changeText(body, 'A **new** life, Rom 8:1');

    expect(draft.body).toBe('A **new** life, Rom 8:1');
    expect(within(body).getByText('new')).toHaveStyle({ fontFamily: fonts.bold });
    expect(within(body).getByText('Rom 8:1')).toHaveStyle({ color: palettes.light.reference });
    expect(setSelection).not.toHaveBeenCalled();
    expect(body).not.toHaveProp('selection');
  });

  it('leaves a very long note plain', async () => {
    const { body } = await openNote({ body: 'A **new** life\n'.repeat(2000) });
    expect(within(body).queryByText('new')).toBeNull();
    expect(body).toHaveTextContent(/^A \*\*new\*\* life/);
  });

  it('continues a list on Enter', async () => {
    const { body, draft } = await openNote({ body: '1. Grace' });
    fireEvent(body, 'keyPress', { nativeEvent: { key: 'Enter' } });
    fireEvent.changeText(body, '1. Grace\n');

    expect(draft.body).toBe('1. Grace\n2. ');
    expect(setSelection).toHaveBeenLastCalledWith(12, 12);
  });

  it('formats the selection from the bar, and undoes it', async () => {
    const { draft, select } = await openNote({ body: 'by grace' });
    expect(screen.getByLabelText('Undo typing')).toBeDisabled();
    select(3, 8);
    fireEvent.press(screen.getByLabelText('Bold'));
    expect(draft.body).toBe('by **grace**');
    expect(setSelection).toHaveBeenLastCalledWith(5, 10);

    fireEvent.press(screen.getByLabelText('Undo typing'));
    expect(draft.body).toBe('by grace');
  });

  it('keeps the caret in its word when a line arrives above it', async () => {
    const { workspace, draft, body, select } = await openNote({ body: 'by grace' });
    select(5);
    act(() => workspace.replica.save('notes', { ...draft.note, body: 'Saved\nby grace' }));

    expect(body).toHaveTextContent('Saved by grace');
    expect(setSelection).toHaveBeenLastCalledWith(11, 11);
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

  it('stores what was typed when the field loses focus', async () => {
    const { workspace, draft, body } = await openNote();
    fireEvent.changeText(body, 'Amen');
    fireEvent(body, 'blur');
    expect(workspace.replica.get('notes', draft.id)?.body).toBe('Amen');
  });
});
