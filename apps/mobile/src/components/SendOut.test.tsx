import '@/testing/decodeAsOnPhone';
import { act, renderHook, screen } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { openTestApp } from '@/testing/openTestApp';
import { read } from '../../../../packages/formats/src/testing/files';
import { useSendOut } from './SendOut';

const mockWritten = new Map<string, Uint8Array>();

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: function () {
    return { create() {} };
  },
  File: function (_folder: unknown, name: string) {
    const uri = `file:///outbox/${name}`;
    return { uri, create() {}, write: (content: Uint8Array) => mockWritten.set(uri, content) };
  },
}));

let app: Awaited<ReturnType<typeof openTestApp>>;
beforeEach(async () => void (app = await openTestApp()));
afterEach(() => act(() => app.workspace.close()));

function openNote() {
  const { notes, replica } = app.workspace;
  const id = notes.create({ title: 'Hope', body: 'Read' });
  const note = replica.get('notes', id)!;
  notes.open(id).setBody('Read **Romans 5:5**');
  return { note, sendOut: renderHook(useSendOut, { wrapper: app.wrapper }).result.current };
}

test('a note goes to the share sheet with its last words and a web link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { note, sendOut } = openNote();
  await act(() => sendOut.shareNote(note));
  expect(share.mock.calls[0][0].message).toMatch(
    /^\*Hope\*\n.+\n\nRead \*Romans 5:5\*\n\nRomans 5:5\nhttps:\/\/\S+$/,
  );
});

test('closing the print dialog is no failure, and a real one is told', async () => {
  const { note, sendOut } = openNote();
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await act(() => sendOut.printNote(note));
  expect(jest.mocked(printAsync).mock.calls[0][0].html).toContain('<h1>Hope</h1>');
  expect(screen.queryByText(/could not be sent/)).toBeNull();

  jest.mocked(printAsync).mockRejectedValueOnce(new Error('No printer service'));
  await act(() => sendOut.printNote(note));
  expect(screen.getByText(/could not be sent/)).toBeTruthy();
});

test('the Markdown export reaches the share sheet as a zip that reads back', async () => {
  const { sendOut } = openNote();
  await act(() => sendOut.exportMarkdown());
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
  expect(options?.mimeType).toBe('application/zip');
  expect((await read(uri, mockWritten.get(uri)!)).notes).toMatchObject([
    { title: 'Hope', body: 'Read **Romans 5:5**' },
  ]);
});
