import '@/testing/decodeAsOnPhone';
import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import { pickFolder } from '@/platform/otherApps/pickFiles';
import { openTestApp } from '@/testing/openTestApp';
import { docx, paragraph } from '../../../../../packages/formats/src/testing/documents';
import { zipOf } from '../../../../../packages/formats/src/testing/files';
import { ImportScreen } from './ImportScreen';

const mockCache = new Map<string, Uint8Array>();
let mockOpenHandles = 0;

jest.mock('expo-router', () => ({ router: {} }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  function mockFile(uri: string) {
    const bytes = mockCache.get(uri)!;
    return {
      name: uri.split('/').pop(),
      size: bytes.length,
      exists: true,
      delete: () => mockCache.delete(uri),
      open() {
        mockOpenHandles++;
        return {
          offset: 0,
          readBytes(length: number) {
            return bytes.slice(this.offset, this.offset + length);
          },
          close: () => mockOpenHandles--,
        };
      },
    };
  }
  class MockDirectory {
    static pickDirectoryAsync = jest.fn();
    name: string;
    list: () => unknown[];
    constructor(uri: string) {
      const depth = uri.split('/').length;
      const within = [...mockCache.keys()].filter((each) => each.startsWith(`${uri}/`));
      const children = new Set(within.map((each) => each.split('/', depth + 1).join('/')));
      this.name = uri.split('/').pop()!;
      this.list = () =>
        [...children].map((each) =>
          mockCache.has(each) ? mockFile(each) : new MockDirectory(each),
        );
    }
  }
  return { File: mockFile, Directory: MockDirectory, FileMode: { ReadOnly: 'r' } };
});

const patience = { timeout: 90_000 };

test('a zip from the system picker is previewed and imported, and its copy removed', async () => {
  const uri = 'file:///cache/DocumentPicker/1.zip';
  const fromNotepad = Uint8Array.from(Buffer.from('\ufeffRomans 8:26', 'utf16le'));
  mockCache.set(uri, zipOf({ 'Oração.txt': fromNotepad }));
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ name: 'vault.zip', uri, lastModified: 0 }] });
  const { workspace, render } = await openTestApp();
  render(<ImportScreen />);

  fireEvent.press(screen.getByRole('button', { name: 'Choose files' }));
  await screen.findByText('1 reference', {}, patience);
  fireEvent.press(screen.getByRole('button', { name: 'Import 1 note' }));
  await screen.findByText('1 note imported', {}, patience);

  expect(workspace.replica.all('notes')).toMatchObject([{ title: 'Oração', body: 'Romans 8:26' }]);
  expect([mockCache.size, mockOpenHandles]).toEqual([0, 0]);
  screen.unmount();
  await workspace.close();
});

test('a chosen folder gives series, and its files stay where they are', async () => {
  const root = 'content://tree/primary:Sermons';
  mockCache.set(`${root}/Romans/Hope.docx`, docx([paragraph('Rom 5:5')]));
  mockCache.set(`${root}/Advent/2019/Light.docx`, docx([paragraph('Isaiah 9:2')]));
  jest
    .mocked(Directory.pickDirectoryAsync)
    .mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' })
    .mockResolvedValue(new Directory(root));
  expect(await pickFolder()).toEqual([]);
  const { workspace, render } = await openTestApp();
  render(<ImportScreen />);

  fireEvent.press(screen.getByRole('button', { name: 'Choose a folder' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Series' }, patience));
  await screen.findByText('2 new series', {}, patience);
  fireEvent.press(screen.getByRole('button', { name: 'Import 2 notes' }));
  await screen.findByText('Sermons/', {}, patience);

  expect(workspace.series.all.map(({ name }) => name).sort()).toEqual(['Advent', 'Romans']);
  expect([mockCache.size, mockOpenHandles]).toEqual([2, 0]);
  screen.unmount();
  await workspace.close();
});

test('a picker that fails says what to do', async () => {
  jest.mocked(getDocumentAsync).mockRejectedValue(new Error('Not downloaded'));
  const { workspace, render } = await openTestApp();
  render(<ImportScreen />);
  fireEvent.press(screen.getByRole('button', { name: 'Choose files' }));
  expect(await screen.findByText(/download them to this device/, {}, patience)).toBeTruthy();
  screen.unmount();
  await workspace.close();
});
