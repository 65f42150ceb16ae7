import type { Locator, Page } from '@playwright/test';

/** A slide that the browser draws. A JPEG comes as from a camera held upright: lying, and tagged. */
export async function slideFile(page: Page, words: string, mimeType = 'image/png') {
  const address = await page.evaluate(
    ([words, mimeType]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 3200, height: 1800 });
      const pen = Object.assign(canvas.getContext('2d'), { fillStyle: '#1D3557' });
      pen.fillRect(0, 0, 3200, 1800);
      Object.assign(pen, { fillStyle: 'white', font: '260px sans-serif', textAlign: 'center' });
      pen.fillText(words, 1600, 980);
      return canvas.toDataURL(mimeType);
    },
    [words, mimeType],
  );
  const plain = Buffer.from(address.split(',')[1], 'base64');
  // An Exif segment with orientation 6, and then words that stand for the place.
  const exif = Buffer.concat([
    Buffer.from('ffe1002a4578696600004d4d002a00000008000101120003000000010006000000000000', 'hex'),
    Buffer.from('GPS here'),
  ]);
  const isJpeg = mimeType === 'image/jpeg';
  const buffer = isJpeg ? Buffer.concat([plain.subarray(0, 2), exif, plain.subarray(2)]) : plain;
  return { name: words, mimeType, buffer };
}

export async function pickWith(page: Page, open: () => Promise<void>, files) {
  const [picker] = await Promise.all([page.waitForEvent('filechooser'), open()]);
  await picker.setFiles(files);
}

export function bringFile(target: Locator, by: 'paste' | 'drop', { name, mimeType, buffer }) {
  return target.evaluate(
    (element, [by, name, type, base64]) => {
      const data = new DataTransfer();
      const bytes = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
      data.items.add(new File([bytes], name, { type }));
      const { x, y } = element.getBoundingClientRect();
      const init = { bubbles: true, cancelable: true, clientX: x + 4, clientY: y + 8 };
      element.dispatchEvent(
        by === 'paste'
          ? new ClipboardEvent(by, { ...init, clipboardData: data })
          : new DragEvent(by, { ...init, dataTransfer: data }),
      );
    },
    [by, name, mimeType, buffer.toString('base64')],
  );
}
