import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { File } from 'expo-file-system';

/** A picture as it was taken, with its place and date still in it. */
export interface PickedPicture {
  source: string | Uint8Array;
  /** Removes the copy that the picker made. */
  release?(): void;
}

/** Empty when the user backs out. The camera is asked for here, and so at its first use. */
export async function takePicture(): Promise<PickedPicture[] | 'denied'> {
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  return picturesOf(await launchCameraAsync());
}

/** The system's picker needs no permission, since the app sees only what is chosen. */
export async function choosePictures(): Promise<PickedPicture[]> {
  return picturesOf(
    await launchImageLibraryAsync({ allowsMultipleSelection: true, orderedSelection: true }),
  );
}

/** What was taken or chosen while Android had ended the app to make room. */
export async function pendingPictures(): Promise<PickedPicture[]> {
  const result = await getPendingResultAsync();
  if (result && 'code' in result) throw new Error(result.message);
  return result ? picturesOf(result) : [];
}

function picturesOf({ assets }: ImagePickerResult): PickedPicture[] {
  return (assets ?? []).map(({ uri }) => ({
    source: uri,
    release() {
      const copy = new File(uri);
      if (copy.exists) copy.delete();
    },
  }));
}
