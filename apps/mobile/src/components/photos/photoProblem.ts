import { PhotoError } from '@notebook/client';

/** The words for a failure to read or to keep a photo that is already in a note. */
export function photoProblem(error: unknown): 'photos.deviceFull' | 'photos.notHere' {
  return isDeviceFull(error) ? 'photos.deviceFull' : 'photos.notHere';
}

export function isDeviceFull(error: unknown): boolean {
  return error instanceof PhotoError && error.reason === 'device-full';
}
