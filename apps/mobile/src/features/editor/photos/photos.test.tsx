import { photoLinesIn, writePhotoLine } from '@notebook/model';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as picker from 'expo-image-picker';
import { openTestApp } from '@/testing/openTestApp';
import { jpegOf } from '../../../../../../packages/model/src/photos/testing/jpegOf';
import { Surface } from '../surface';
import { AwaitedPhoto } from './AwaitedPhoto';
import { PhotoButtons } from './PhotoButtons';
import { PhotoTools } from './PhotoTools';

const mockDeleted = [];
jest.mock('expo-image-picker');
jest.mock('expo-file-system', () => ({
  File: class {
    exists = true;
    delete;
    constructor(uri) {
      this.delete = () => mockDeleted.push(uri);
    }
  },
}));

const taken = { assets: [{ uri: 'file:///cache/with-gps.jpg' }] };
let close;

async function openNote(fields) {
  const { render, workspace, ports } = await openTestApp();
  close = workspace.close;
  ports.encodePicture = async () => jpegOf(40, 30);
  const draft = workspace.notes.open(workspace.notes.create(fields));
  const surface = Object.assign(new Surface(draft.id), { caret: 5 });
  render(
    <PhotoTools draft={draft} surface={surface}>
      <PhotoButtons />
    </PhotoTools>,
  );
  return { render, workspace, draft };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(picker.requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
});
afterEach(() => act(close));

test('the camera is asked for at its first use, and a refusal leads to the settings', async () => {
  jest.mocked(picker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
  await openNote({ body: 'Grace' });
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  fireEvent.press(screen.getByLabelText('Take a photo'));
  await screen.findByText('Settings');
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('words are stored before the camera opens, and its photo arrives after the app was ended', async () => {
  const { render, workspace, draft } = await openNote({ body: 'Grace' });
  jest.mocked(picker.launchCameraAsync).mockReturnValue(new Promise(() => {}));
  act(() => draft.setBody('Grace\nand peace'));
  await act(async () => fireEvent.press(screen.getByLabelText('Take a photo')));
  expect(workspace.notebook.note(draft.id).body).toBe('Grace\nand peace');
  screen.unmount();
  draft.close();

  jest.mocked(picker.getPendingResultAsync).mockResolvedValue(taken);
  render(<AwaitedPhoto />);
  await waitFor(() => expect(mockDeleted).toContain(taken.assets[0].uri));
  const { body } = workspace.notebook.note(draft.id);
  expect(body).toBe(`Grace\n${writePhotoLine(photoLinesIn(body)[0])}\n\nand peace`);
});

test('a photo for a note that was never kept gets a note of its own', async () => {
  const { render, workspace } = await openNote({});
  workspace.device.set('awaitedPhoto', { noteId: 'never-kept' });
  jest.mocked(picker.getPendingResultAsync).mockResolvedValue(taken);
  render(<AwaitedPhoto />);
  await waitFor(() => expect(workspace.notebook.notes).toHaveLength(1));
  expect(photoLinesIn(workspace.notebook.notes[0].body)).toMatchObject([{ width: 40 }]);
});
