import type { PickedPicture } from './pickPictures';

/** A computer has no camera to open, and offers its files. */
export function takePicture(): Promise<PickedPicture[] | 'denied'> {
  return pick({ capture: 'environment' });
}

export function choosePictures(): Promise<PickedPicture[]> {
  return pick({});
}

export async function pendingPictures(): Promise<PickedPicture[]> {
  return [];
}

/** Expo's picker would decode every file at once, and refuse them all for one that is no picture. */
function pick(attributes: Record<string, string>): Promise<PickedPicture[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: true, hidden: true });
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      const sources = Array.from(input.files ?? [], (file) => URL.createObjectURL(file));
      resolve(sources.map((source) => ({ source, release: () => URL.revokeObjectURL(source) })));
    };
    input.click();
  });
}
