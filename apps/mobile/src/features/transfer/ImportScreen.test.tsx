import '@/testing/decodeAsOnPhone';
import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { openTestApp } from '@/testing/openTestApp';
import { zipOf } from '../../../../../packages/formats/src/testing/files';
import { ImportScreen } from './ImportScreen';

const mockCache = new Map<string, Uint8Array>();
let mockOpenHandles = 0;

jest.mock('expo-router', () => ({ router: {} }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function (uri: string) {
    const bytes = mockCache.get(uri)!;
    return {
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
  },
}));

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

test('a picker that fails says what to do', async () => {
  jest.mocked(getDocumentAsync).mockRejectedValue(new Error('Not downloaded'));
  const { workspace, render } = await openTestApp();
  render(<ImportScreen />);
  fireEvent.press(screen.getByRole('button', { name: 'Choose files' }));
  expect(await screen.findByText(/download them to this device/, {}, patience)).toBeTruthy();
  screen.unmount();
  await workspace.close();
});
